import type { AppProcess } from '../device/app-process';
import { WINDOW } from './fabric';

/** Functions that change only what a test cannot see. */
export const inert = (...names: string[]) => Object.fromEntries(names.map((name) => [name, () => {}]));
export const EMITTER = inert('addListener', 'removeListeners');
const constants = (values: object) => ({ getConstants: () => values });

const WARNING = 2;

/** The runtime's own globals and modules, as the bridgeless architecture installs them. */
export function installReactNative(app: AppProcess) {
  const { realm, phone, turboModules } = app;
  const isIos = phone.os === 'ios';
  const appState = () => (phone.inFront ? 'active' : 'background');

  // The scheduler is C++ and needs no timer, so React and idle callbacks run on in Android's background.
  function schedule(run) {
    const task = { cancelled: false };
    app.post(function work() {
      if (task.cancelled) return;
      run = run(false);
      if (typeof run === 'function') app.post(work);
    });
    return task;
  }
  const cancel = (task) => (task.cancelled = true);

  Object.assign(realm, {
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, load) => (app.callable[name] = load),
    nativeModuleProxy: turboModules,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook(message, level) {
      if (level >= WARNING) phone.faults.push(message);
      else if (process.env.PHONE_LOG) console.log(message);
    },
    nativeRuntimeScheduler: {
      unstable_scheduleCallback: (_priority, run) => schedule(run),
      unstable_cancelCallback: cancel,
      unstable_shouldYield: () => false,
      unstable_requestPaint() {},
      unstable_now: realm.nativePerformanceNow,
      unstable_getCurrentPriorityLevel: () => 3,
      unstable_ImmediatePriority: 1,
      unstable_UserBlockingPriority: 2,
      unstable_NormalPriority: 3,
      unstable_LowPriority: 4,
      unstable_IdlePriority: 5,
    },
  });

  const links = {
    ...EMITTER,
    ...app.promised({
      getInitialURL: () => phone.launchUrl,
      openURL: (url) => void phone.emit('link', url),
      openSettings: () => void phone.emit('settingsOpened'),
    }),
  };
  const off = (answer) => answer(false);
  Object.assign(turboModules, {
    PlatformConstants: constants({
      isTesting: false,
      reactNativeVersion: { major: 0, minor: 88, patch: 2 },
      ...(isIos
        ? { osVersion: '18.4', systemName: 'iOS', interfaceIdiom: 'phone' }
        : { Version: 35, Release: '15', Model: 'Pixel 8', Manufacturer: 'Google', uiMode: 'normal' }),
    }),
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    SourceCode: constants({ scriptURL: isIos ? 'file:///App.app/main.jsbundle' : 'assets://index.android.bundle' }),
    I18nManager: constants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: { requestIdleCallback: schedule, cancelIdleCallback: cancel },
    NativePerformanceCxx: { now: realm.nativePerformanceNow, timeOrigin: () => phone.startedAt },
    NativeReactNativeFeatureFlagsCxx: {},
    ExceptionsManager: {
      reportException: ({ message, extraData }) => phone.faults.push(extraData?.rawStack ?? message),
    },
    AppState: {
      ...EMITTER,
      getConstants: () => ({ initialAppState: appState() }),
      getCurrentAppState: (answer) => app.post(() => answer({ app_state: appState() })),
    },
    HeadlessJsTaskSupport: isIos ? undefined : { notifyTaskFinished: (id) => app.headlessTasks.delete(id) },
    Appearance: { ...EMITTER, getColorScheme: () => 'light', ...inert('setColorScheme') },
    StatusBarManager: {
      ...EMITTER,
      ...constants({ HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 0 }),
      ...inert('setStyle', 'setHidden', 'setColor', 'setTranslucent', 'setNetworkActivityIndicatorVisible'),
    },
    KeyboardObserver: EMITTER,
    ImageLoader: {},
    Networking: EMITTER,
    SoundManager: inert('playTouchSound'),
    DeviceEventManager: inert('invokeDefaultBackPressHandler'),
    [isIos ? 'LinkingManager' : 'IntentAndroid']: links,
    [isIos ? 'AccessibilityManager' : 'AccessibilityInfo']: {
      ...inert('announceForAccessibility', 'announceForAccessibilityWithOptions'),
      getCurrentVoiceOverState: off,
      getCurrentReduceMotionState: off,
      getCurrentPrefersCrossFadeTransitionsState: off,
      isTouchExplorationEnabled: off,
      isReduceMotionEnabled: off,
    },
    [isIos ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: new Proxy(
      {},
      { get: (_, name) => (name === 'queueAndExecuteBatchedOperations' ? null : () => {}) },
    ),
    RNSModule: {},
  });
  if (!isIos) {
    // The user confirms the day that the dialog opens on.
    const dialog = app.promised({ open: ({ value }) => ({ action: 'dateSetAction', timestamp: value }) });
    for (const name of ['CDate', 'CTime', 'CMaterialDate', 'CMaterialTime']) turboModules[`RN${name}Picker`] = dialog;
  }

  for (const event of ['front', 'back']) {
    phone.follow(app, event, () => app.emit('appStateDidChange', { app_state: appState() }));
  }
  phone.follow(app, 'link', (url) => app.emit('url', { url }));
}
