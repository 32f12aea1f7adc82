import { expect, vi } from 'vitest';
import type { ViewNode } from '../native/fabric';
import type { Phone } from './phone';

export const PATIENCE = { timeout: Number(process.env.PATIENCE_MS ?? 30_000), interval: 10 };
export const eventually = <Value>(read: () => Value) => expect.poll(read, PATIENCE);

type Name = string | RegExp;
const matches = (text: string, name: Name) => (typeof name === 'string' ? text === name : name.test(text));

const isHidden = ({ props }: ViewNode) =>
  props.display === 'none' ||
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

/** A stack shows its last screen only. */
function visible(node: ViewNode): ViewNode[] {
  if (isHidden(node)) return [];
  const children = node.name === 'RNSScreenStack' ? node.children.slice(-1) : node.children;
  return [node, ...children.flatMap(visible)];
}

export function textOf(node: ViewNode): string {
  if (node.name === 'RCTRawText') return node.props.text;
  const parts = node.children.map(textOf).filter(Boolean);
  return parts.join(/Text$/.test(node.name) ? '' : ' ');
}

function roleOf({ name, props }: ViewNode) {
  if (/TextInput/.test(name)) return 'textbox';
  return name === 'RNCSlider' ? 'slider' : (props.role ?? props.accessibilityRole);
}

const nameOf = (node: ViewNode) => node.props.accessibilityLabel ?? node.props['aria-label'] ?? textOf(node);
const isDisabled = ({ props }: ViewNode) => props.accessibilityState?.disabled || props['aria-disabled'];

/** What the app shows, found as a screen reader finds it, and worked with the events that the system sends. */
export class Screen {
  /** Set by the app's renderer. */
  views: ViewNode[] = [];
  dispatch: (node: ViewNode, type: string, event?: object) => void;
  /** The tags of Gesture Handler's tap handlers that are switched on. */
  readonly tapHandlers = new Set<number>();

  constructor(private readonly phone: Phone) {}

  /** A modal view covers all others. */
  all(): ViewNode[] {
    const nodes = this.views.flatMap(visible);
    const modal = nodes.findLast(({ name }) => /ModalHostView/.test(name));
    return modal ? visible(modal) : nodes;
  }

  text() {
    const texts = this.all().filter(({ name }) => name === 'RCTText');
    return texts.map(textOf).join('\n');
  }

  byTestId(id: string) {
    return this.all().filter(({ props }) => props.testID === id);
  }

  byRole(role: Name, name: Name = /./) {
    return this.all().filter((node) => matches(roleOf(node) ?? '', role) && matches(nameOf(node), name));
  }

  /** Waits for a control that is enabled. */
  find(role: Name, name: Name) {
    return vi.waitFor(() => {
      const node = this.byRole(role, name).findLast((node) => !isDisabled(node));
      if (!node) throw new Error(`There is no ${role} “${name}”`);
      return node;
    }, PATIENCE);
  }

  shown() {
    return vi.waitUntil(() => this.byRole('button').length > 0 || this.phone.faults.length > 0, PATIENCE);
  }

  sees(text: Name) {
    return eventually(() => this.text()).toMatch(text);
  }

  async press(name: Name, role: Name = /^(button|link|radio|switch|checkbox|tab)$/) {
    await this.tap(await this.find(role, name));
  }

  async tap(node: ViewNode) {
    const place = { pageX: 1, pageY: 1, locationX: 1, locationY: 1 };
    const touch = { identifier: 0, target: node.tag, timestamp: this.phone.now(), ...place };
    this.dispatch(node, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
    const isTaken = this.all()
      .filter(({ props }) => props.handlerTags?.some((tag) => this.tapHandlers.has(tag)))
      .some((detector) => visible(detector).some(({ tag }) => tag === node.tag));
    this.dispatch(node, isTaken ? 'topTouchCancel' : 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    await this.phone.settle();
  }

  async fill(name: Name, text: string) {
    const field = await this.find('textbox', name);
    this.dispatch(field, 'topFocus');
    this.dispatch(field, 'topChange', { text, eventCount: (field.props.mostRecentEventCount ?? 0) + 1 });
    await this.phone.settle();
  }

  /** A screen reader's flick up or down on a slider. */
  async flick(name: Name, actionName: 'increment' | 'decrement') {
    this.dispatch(await this.find('adjustable', name), 'topAccessibilityAction', { actionName });
    await this.phone.settle();
  }

  /** Drags the system's own slider. */
  async slide(name: Name, value: number) {
    this.dispatch(await this.find('slider', name), 'topRNCSliderValueChange', { value });
    await this.phone.settle();
  }

  describe() {
    const controls = this.byRole(/^(?!main|list|group|radiogroup|heading)./).map(
      (node) => `${roleOf(node)} “${nameOf(node)}”`,
    );
    return `${this.text().replaceAll('\n', ' | ').slice(0, 1500)}\n${controls.join(', ')}`;
  }
}
