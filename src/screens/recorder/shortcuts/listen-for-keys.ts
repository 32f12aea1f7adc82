import type { Command } from './commands';
import { nameOfKey } from './keys';

/** A key that is down for longer than this works like a pedal: letting go ends what it began. */
const HOLD_MS = 400;

const CONTROLS = 'button, a, [role=button], [role=radio], [role=checkbox], [role=switch]';
const SLIDER_KEYS = /^(Arrow|Page|Home$|End$)/;

/** Runs the command that `find` has for a key, unless the page needs that key. Gives the function that ends it. */
export function listenForKeys(find: (key: string) => Command | undefined): () => void {
  const down = new Map<string, { since: number; letGo: ReturnType<Command> }>();
  let usingPointer = false;

  function pageNeeds(key: string, target: Element): boolean {
    if (target.closest('input, textarea, select') || document.querySelector('[aria-modal=true]')) return true;
    if (target.matches('[role=slider]')) return SLIDER_KEYS.test(key);
    // A click leaves the focus on a button, and that must not take Space away from Play.
    return (key === 'Space' || key === 'Enter') && target.matches(CONTROLS) && !usingPointer;
  }

  function onKeyDown(event: KeyboardEvent) {
    if (event.key === 'Tab') usingPointer = false;
    const key = nameOfKey(event);
    const command = key && !pageNeeds(key, event.target as Element) && find(key);
    if (!command) return;
    swallow(event);
    if (!event.repeat) down.set(event.code, { since: event.timeStamp, letGo: command() });
  }

  function release(code: string, { timeStamp }: Event) {
    const { since, letGo } = down.get(code)!;
    down.delete(code);
    if (timeStamp - since >= HOLD_MS) letGo?.();
  }

  function onKeyUp(event: KeyboardEvent) {
    if (!down.has(event.code)) return;
    swallow(event);
    release(event.code, event);
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('keydown', onKeyDown, options);
  window.addEventListener('keyup', onKeyUp, options);
  window.addEventListener('pointerdown', () => (usingPointer = true), options);
  // Another window would get the key's release, and the pedal would seem stuck.
  window.addEventListener('blur', (event) => down.forEach((_, code) => release(code, event)), {
    signal: listening.signal,
  });
  return () => listening.abort();
}

export function swallow(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}
