import type { AppProcess } from '../device/app-process';
import type { ViewNode } from './fabric';
import { inert } from './react-native';
import { installWorklets } from './worklets';

const [UNDETERMINED, BEGAN, ACTIVE, END] = [0, 2, 4, 5];

/** Reanimated and Gesture Handler, as far as a swipe needs them. Animations run, but move no view. */
export function installGestures(app: AppProcess) {
  const { realm, phone, turboModules } = app;
  const { ui, onUi } = installWorklets(app);
  const eventHandlers = new Map<number, { worklet: object; name: string; viewTag: number }>();
  const kinds = new Map<number, string>();
  let lastId = 0;

  Object.assign(ui, {
    ...inert('_updateProps', '_maybeFlushUIUpdatesQueue', '_notifyAboutProgress', '_notifyAboutEnd'),
    _measure: (node: ViewNode) => {
      const [x, y, width, height] = realm.nativeFabricUIManager.getBoundingClientRect(node);
      return { x, y, width, height, pageX: x, pageY: y };
    },
  });
  const reanimated = {
    ...inert('getStaticFeatureFlag', 'configureLayoutAnimationBatch', 'setShouldAnimateExitingForTag', 'setViewStyle'),
    ...inert('markNodeAsRemovable', 'unmarkNodeAsRemovable', 'setCSSEventHandler', 'setDynamicFeatureFlag'),
    getSettledUpdates: () => [],
    registerEventHandler(worklet, name, viewTag) {
      eventHandlers.set(++lastId, { worklet, name, viewTag });
      return lastId;
    },
    unregisterEventHandler: (id) => eventHandlers.delete(id),
  };
  turboModules.ReanimatedModule = { installTurboModule: () => Boolean((realm.__reanimatedModuleProxy = reanimated)) };
  function configure(tag: number, { enabled }: { enabled?: boolean } = {}) {
    if (kinds.get(tag) !== 'TapGestureHandler' || enabled === undefined) return;
    phone.screen.tapHandlers[enabled ? 'add' : 'delete'](tag);
  }
  app.onKill(() => phone.screen.tapHandlers.clear());
  turboModules.RNGestureHandlerModule = {
    ...inert('attachGestureHandler', 'configureRelations'),
    ...inert('dropGestureHandler', 'flushOperations', 'setReanimatedAvailable'),
    setGestureHandlerConfig: configure,
    updateGestureHandlerConfig: configure,
    installUIRuntimeBindings: () => true,
    createGestureHandler: (kind, tag) => void kinds.set(tag, kind),
  };

  phone.follow(app, 'pan', (detectors: ViewNode[], translationX: number) => {
    const isPan = (tag: number) => kinds.get(tag) === 'PanGestureHandler';
    const detector = detectors.findLast(({ props }) => props.handlerTags.some(isPan))!;
    const handlerTag = detector.props.handlerTags.find(isPan);
    const send = (name: string, moved: number, states: object) => {
      const handlerData = { translationX: moved, translationY: 0, velocityX: 0, velocityY: 0, numberOfPointers: 1 };
      const eventName = `onGestureHandlerReanimated${name}`;
      const event = { eventName, handlerTag, handlerData, ...states };
      for (const { worklet, name, viewTag } of eventHandlers.values()) {
        if (name === eventName && viewTag === detector.tag) app.post(() => onUi(worklet)(phone.now(), event));
      }
    };
    send('StateChange', 0, { oldState: UNDETERMINED, state: BEGAN });
    send('StateChange', 0, { oldState: BEGAN, state: ACTIVE });
    send('Event', translationX, { state: ACTIVE });
    send('StateChange', translationX, { oldState: ACTIVE, state: END });
  });
}
