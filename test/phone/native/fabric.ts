import type { AppProcess } from '../device/app-process';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const ROOT_TAG = 1;

/** Worklets know a native object by its answering to any key, and pass it to the UI thread as it is. */
const HOST_OBJECT = { REANIMATED_MAGIC_KEY: true };

export interface ViewNode {
  tag: number;
  name: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  props: Record<string, any>;
  children: ViewNode[];
  handle: object;
}

/** There is no layout: a view fills the window's width, and is a row high unless it grows. */
function sizeOf({ props }: ViewNode) {
  const given = (value, otherwise) => (typeof value === 'number' ? value : otherwise);
  return { width: given(props.width, WINDOW.width), height: given(props.height, props.flex ? WINDOW.height : 64) };
}

/** React Native's renderer commits its views here, and hears of touches from here. */
export function installFabric(app: AppProcess) {
  const { phone, realm } = app;
  const { screen } = phone;
  const mounted = new Map<number, { node: ViewNode; parent?: ViewNode }>();
  let handleEvent;
  let priority = 0;
  let started = false;

  screen.dispatch = (node, type, event = {}) =>
    app.post(() => {
      priority = 1;
      handleEvent(node.handle, type, { target: node.tag, ...event });
      priority = 0;
    });

  function mount(node: ViewNode, parent: ViewNode | undefined, before: Set<number>) {
    mounted.set(node.tag, { node, parent });
    if (!before.has(node.tag)) {
      const frame = { x: 0, y: 0, ...sizeOf(node) };
      if (node.props.onLayout) screen.dispatch(node, 'topLayout', { layout: frame });
      if (node.name === 'RNCSafeAreaProvider') screen.dispatch(node, 'topInsetsChange', { insets: INSETS, frame });
      if (/ModalHostView/.test(node.name)) screen.dispatch(node, 'topShow');
    }
    for (const child of node.children) mount(child, node, before);
  }

  const clone = (node: ViewNode, children: ViewNode[], changes = {}) => ({
    ...node,
    children: [...children],
    props: { ...node.props, ...changes },
  });
  const box = (node: ViewNode) => [0, 0, ...Object.values(sizeOf(node))];
  const measures = {
    measure: (node, done) => done(...box(node), 0, 0),
    measureInWindow: (node, done) => done(...box(node)),
    measureLayout: (node, _relativeTo, _fail, done) => done(...box(node)),
    getBoundingClientRect: box,
    setNativeProps() {},
  };

  realm.nativeFabricUIManager = {
    ...measures,
    createNode: (tag, name, _root, props, handle) => ({
      tag,
      name,
      props: props ?? {},
      children: [],
      handle,
      ...HOST_OBJECT,
    }),
    cloneNodeWithNewChildren: (node) => clone(node, []),
    cloneNodeWithNewProps: (node, changes) => clone(node, node.children, changes),
    cloneNodeWithNewChildrenAndProps: (node, changes) => clone(node, [], changes),
    createChildSet: () => [],
    appendChild: (parent, child) => parent.children.push(child),
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_root, views) {
      const before = new Set(mounted.keys());
      mounted.clear();
      for (const view of (screen.views = views)) mount(view, undefined, before);
    },
    registerEventHandler: (handler) => (handleEvent = handler),
    findShadowNodeByTag_DEPRECATED: (tag) => mounted.get(tag)?.node,
    dispatchCommand() {},
    setIsJSResponder() {},
    sendAccessibilityEvent() {},
    configureNextLayoutAnimation() {},
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => priority,
  };
  app.turboModules.NativeDOMCxx = {
    ...measures,
    linkRootNode: (tag, handle) => ({ tag, name: 'Root', props: {}, children: [], handle }),
    isConnected: (node) => mounted.has(node.tag),
    getParentNode: (node) => mounted.get(node.tag)?.parent?.handle,
    getChildNodes: (node) => mounted.get(node.tag)?.node.children.map(({ handle }) => handle) ?? [],
  };

  phone.follow(app, 'front', () => {
    if (started) return;
    started = true;
    app.post(() => realm.RN$AppRegistry.runApplication('main', { rootTag: ROOT_TAG, initialProps: {}, fabric: true }));
  });
  app.onKill(() => (screen.views = []));
}
