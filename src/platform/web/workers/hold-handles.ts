// Chromium never settles `createSyncAccessHandle` if the file's handle is garbage-collected in the meantime, and all
// later work on files would wait for it. SQLite makes the same call, so the method itself holds on to the handle.
import type { PrivateFileHandle } from './opfs';

const prototype = FileSystemFileHandle.prototype as PrivateFileHandle;
const { createSyncAccessHandle } = prototype;
const held = new Set<PrivateFileHandle>();

prototype.createSyncAccessHandle = function (this: PrivateFileHandle, ...args) {
  held.add(this);
  return createSyncAccessHandle.apply(this, args).finally(() => held.delete(this));
};
