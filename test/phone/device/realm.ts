import { isNativeError } from 'node:util/types';
import vm from 'node:vm';

/** Shared with the tests, so that bytes pass between the two sides as they are. */
const BYTES = /^(ArrayBuffer|DataView|(Big)?(Ui|I)nt\d+(Clamped)?Array|Float\d+Array)$/;

/** What V8 has and Hermes lacks. */
const NOT_ON_HERMES = `
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  delete globalThis.Atomics;
  for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale']) {
    delete Intl[name];
  }
`;

/** A JavaScript world with the language's own globals and those of Hermes: none of Node's or a browser's. */
export function newRealm() {
  const realm = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  vm.runInContext(NOT_ON_HERMES, realm);
  for (const name of Object.getOwnPropertyNames(globalThis)) if (BYTES.test(name)) realm[name] = globalThis[name];
  Object.defineProperty(realm.Error, Symbol.hasInstance, {
    value(value) {
      const inherits = Function.prototype[Symbol.hasInstance].call(this, value);
      return inherits || (this === realm.Error && isNativeError(value));
    },
  });
  return Object.assign(realm, {
    global: realm,
    TextEncoder,
    TextDecoder,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {}, getRuntimeProperties: () => ({}) },
  });
}
