import * as crypto from 'node:crypto';
import { EventEmitter } from 'node:events';
import { isArrayBuffer } from 'node:util/types';
import { createContext, runInContext } from 'node:vm';
import type { FileServers } from '@/core/ports/file-servers';
import { createTcpSockets } from './tcp-sockets';

/** Takes from V8 what Hermes lacks, and lets the test's bytes pass as the bundle's own. */
const AS_HERMES = `
  delete globalThis.WebAssembly;
  delete Object.getPrototypeOf(Uint8Array)[Symbol.species];
  globalThis.global = globalThis.window = globalThis.self = globalThis;
  Object.defineProperty(ArrayBuffer, Symbol.hasInstance, { value: device.isArrayBuffer });
`;

/** Runs a phone bundle with React Native's globals and none of Node's. */
export function launch(bundle: string) {
  const events = new EventEmitter().setMaxListeners(0).on('error', () => {});
  const crashes: Error[] = [];
  const device = {
    events,
    crypto,
    base64: {
      base64FromArrayBuffer: (bytes, urlSafe) => Buffer.from(bytes).toString(urlSafe ? 'base64url' : 'base64'),
      base64ToArrayBuffer: (text) => new Uint8Array(Buffer.from(text, 'base64')).buffer,
    },
    isArrayBuffer,
    isNodeBuffer: Buffer.isBuffer,
    tcpSockets: createTcpSockets(events, (error) => crashes.push(error)),
    fileServers: undefined as unknown as FileServers,
  };
  const globals = createContext({
    device,
    console,
    AbortController,
    AbortSignal,
    queueMicrotask,
    setImmediate: (run, ...parameters) => queueMicrotask(() => run(...parameters)),
    setTimeout: (...parameters) => Number(setTimeout(...parameters)),
    setInterval: (...parameters) => Number(setInterval(...parameters)),
    clearTimeout,
    clearInterval,
  });
  runInContext(AS_HERMES, globals);
  runInContext(bundle, globals);
  return { fileServers: device.fileServers, crashes, globals, timing: device.tcpSockets.timing };
}
