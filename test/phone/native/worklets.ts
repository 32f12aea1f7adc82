import { runInContext } from 'node:vm';
import type { AppProcess } from '../device/app-process';
import { newRealm } from '../device/realm';
import { inert } from './react-native';

type Realm = ReturnType<typeof newRealm>;
const UI_RUNTIME = 2;

/** react-native-worklets: a second JavaScript world for the UI thread, and the values that travel between the two. */
export function installWorklets(app: AppProcess) {
  const { realm: main, phone } = app;
  const ui = newRealm();
  const builders = new WeakMap<object, (realm: Realm) => unknown>();

  function serializable(build: (realm: Realm) => unknown, reference: object = { __serializableRef: true }) {
    builders.set(reference, build);
    return reference;
  }
  const unpack = (reference, realm: Realm) => (builders.has(reference) ? builders.get(reference)!(realm) : reference);
  const oncePerRealm = (build: (realm: Realm) => unknown) => {
    const built = new Map();
    return (realm: Realm) => built.get(realm) ?? built.set(realm, build(realm)).get(realm);
  };
  const itself = (value?) => serializable(() => value);
  const arrayOf = (items, realm: Realm) => realm.Array.from(items, (item) => unpack(item, realm));
  function objectOf(members, realm: Realm) {
    const object = new realm.Object();
    for (const [name, member] of Object.entries(members)) object[name] = unpack(member, realm);
    return object;
  }
  const createObject = (members, retain) => {
    const build = (realm: Realm) => objectOf(members, realm);
    return serializable(retain === true ? oncePerRealm(build) : build);
  };

  const creators = {
    String: itself,
    Number: itself,
    Boolean: itself,
    Undefined: itself,
    Null: () => itself(null),
    HostObject: itself,
    Synchronizable: (value) => value,
    Object: createObject,
    LEGACY: createObject,
    Array: (items) => serializable((realm) => arrayOf(items, realm)),
    Set: (items) => serializable((realm) => new realm.Set(arrayOf(items, realm))),
    Map: (keys, values) =>
      serializable((realm) => new realm.Map(keys.map((key, i) => arrayOf([key, values[i]], realm)))),
    RegExp: (pattern, flags) => serializable((realm) => new realm.RegExp(pattern, flags)),
    Worklet: (members) => serializable(oncePerRealm((realm) => realm.__valueUnpacker(objectOf(members, realm)))),
    NonWorkletFunction(run, name) {
      // A native function can be called from either world.
      if (run instanceof Function) return itself(run);
      const build = (realm: Realm) =>
        realm === main ? run : serializable(build, realm.__remoteFunctionUnpacker(name));
      return serializable(build);
    },
  };

  const proxyFor = (here: Realm) => {
    const runSync = (worklet) => unpack(unpack(worklet, ui)(), here);
    const read = ({ cell }) => unpack(cell.value, here);
    const write = ({ cell }, value) => void (cell.value = value);
    return {
      ...Object.fromEntries(Object.entries(creators).map(([kind, create]) => [`createSerializable${kind}`, create])),
      ...inert('synchronizableLock', 'synchronizableUnlock', 'getStaticFeatureFlag', 'setDynamicFeatureFlag'),
      loadUnpackersWithCode(...parts: string[]) {
        for (let i = 0; i < parts.length; i += 3) runInContext(`(${parts[i]})`, ui)();
      },
      createShareable(_host, initial, _now, decorateHost, decorateGuest) {
        const build = oncePerRealm((realm) => {
          if (realm !== ui)
            return realm.__shareableGuestUnpacker(UI_RUNTIME, serializable(build), unpack(decorateGuest, realm));
          return ui.__shareableHostUnpacker(unpack(initial, ui), unpack(decorateHost, ui));
        });
        return serializable(build);
      },
      createSynchronizable(value, isFixed) {
        const cell = { value };
        const build = (realm: Realm) => realm.__synchronizableUnpacker(serializable(build, { cell }), isFixed);
        return serializable(build, { cell });
      },
      synchronizableGetDirty: read,
      synchronizableGetBlocking: read,
      synchronizableSetDirty: write,
      synchronizableSetBlocking: write,
      runOnUISync: runSync,
      runOnRuntimeSyncWithId: (_id, worklet) => runSync(worklet),
      scheduleOnRuntimeWithId: (_id, worklet) => app.post(() => unpack(worklet, ui)()),
      scheduleOnUI: (worklets, args) =>
        app.post(() => {
          const argsOfEach = unpack(args, ui);
          unpack(worklets, ui).forEach((worklet, i) => worklet(...argsOfEach[i]));
        }),
      scheduleOnRN: (run, args) => app.post(() => unpack(run, main)(...(unpack(args, main) ?? []))),
      reportFatalErrorOnJS: (message, stack) => phone.faults.push(`${message}\n${stack}`),
      // The audio library makes a runtime for worklets of its own, which the app never gives it.
      createWorkletRuntime: (name) => ({ name }),
      getUIRuntimeHolder: () => ({}),
      getUISchedulerHolder: () => ({}),
    };
  };

  Object.assign(ui, {
    ...Object.fromEntries(Object.entries(creators).map(([kind, create]) => [`_createSerializable${kind}`, create])),
    __RUNTIME_KIND: UI_RUNTIME,
    _WORKLET: true,
    __workletsModuleProxy: proxyFor(ui),
    __nativeRequestAnimationFrame: main.requestAnimationFrame,
    _getAnimationTimestamp: main.nativePerformanceNow,
    performance: { now: main.nativePerformanceNow },
    queueMicrotask,
    __drainMicrotasks() {},
  });
  ui.HermesInternal.enqueueJob = queueMicrotask;
  app.turboModules.WorkletsModule = {
    installTurboModule: () => (main.__workletsModuleProxy = proxyFor(main)),
    start() {},
  };
  return { ui, onUi: (reference) => unpack(reference, ui) };
}
