import type { AppProcess } from '../device/app-process';

class EventEmitter {
  #listeners: Record<string, Set<(...args) => void>> = {};
  addListener(name, listener) {
    (this.#listeners[name] ??= new Set()).add(listener);
    return { remove: () => this.removeListener(name, listener) };
  }
  removeListener(name, listener) {
    this.#listeners[name]?.delete(listener);
  }
  removeAllListeners(name) {
    delete this.#listeners[name];
  }
  emit(name, ...args) {
    for (const listener of [...(this.#listeners[name] ?? [])]) listener(...args);
  }
}

class NativeModule extends EventEmitter {}

export class SharedObject extends EventEmitter {
  release() {}
}

/** An exception of a native module, as Expo hands it to JavaScript. */
export const codedError = (code: string, message = code) => Object.assign(new Error(message), { code });

/** Registers an Expo module, and returns the function that sends its events. */
export function defineExpoModule(app: AppProcess, name: string, members: object = {}) {
  const module = Object.defineProperties(new NativeModule(), Object.getOwnPropertyDescriptors(members));
  app.expoModules[name] = module;
  return (event: string, payload?: unknown) => app.post(() => module.emit(event, payload));
}

export function installExpo({ realm, expoModules }: AppProcess) {
  realm.expo = {
    EventEmitter,
    NativeModule,
    SharedObject,
    SharedRef: class extends SharedObject {},
    modules: expoModules,
    uuidv4: () => crypto.randomUUID(),
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}
