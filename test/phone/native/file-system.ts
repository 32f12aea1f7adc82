import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { AppProcess } from '../device/app-process';
import { codedError, defineExpoModule, SharedObject } from './expo';
import { uploadTaskOf } from './http';

const folderUri = (path: string) => `${pathToFileURL(path).href}/`;
const statOf = (path: string) => fs.statSync(path, { throwIfNoEntry: false });

/** expo-file-system over real files, after FileSystemPath.kt, FileSystemFileHandle.kt and CopyMoveStrategy.kt. */
export function installFileSystem(app: AppProcess) {
  const { phone } = app;
  const descriptors = new Set<number>();
  app.onKill(() => descriptors.forEach((descriptor) => fs.closeSync(descriptor)));

  function takeRoom(bytes: number) {
    if (bytes > phone.freeBytes) throw codedError('ERR_UNABLE_TO_WRITE', 'Auf dem Gerät ist kein Speicherplatz mehr');
    phone.freeBytes -= bytes;
  }

  class Entry extends SharedObject {
    #path: string;
    constructor(uri: string) {
      super();
      // JavaFile.kt hands it to `URI.create`, which allows less than a URL does.
      if (phone.os === 'android' && /[[\]^|]/.test(uri))
        throw codedError('ERR_UNEXPECTED', 'Illegal character in path');
      this.#path = fileURLToPath(uri).replace(/\/$/, '');
    }
    static pathOf = (entry: Entry) => entry.#path;
    get uri() {
      return this instanceof Directory ? folderUri(this.#path) : pathToFileURL(this.#path).href;
    }
    get exists() {
      return statOf(this.#path)?.isDirectory() === this instanceof Directory;
    }
    validatePath() {}
    delete() {
      if (!this.exists) throw codedError('ERR_UNABLE_TO_DELETE', 'It does not exist');
      fs.rmSync(this.#path, { recursive: true });
    }
    #placeIn(to: Entry, { overwrite = false } = {}) {
      const path = to instanceof Directory ? join(to.#path, basename(this.#path)) : to.#path;
      if (!statOf(dirname(path))) throw codedError('ERR_DESTINATION_DOES_NOT_EXIST');
      if (statOf(path) && !overwrite)
        throw codedError(phone.os === 'ios' ? 'ERR_UNEXPECTED' : 'ERR_DESTINATION_ALREADY_EXISTS');
      return path;
    }
    copy(to, options) {
      return app.later(() => fs.copyFileSync(this.#path, this.#placeIn(to, options)));
    }
    rename(name: string) {
      fs.renameSync(this.#path, (this.#path = join(dirname(this.#path), name)));
    }
    move(to, options) {
      return app.later(() => fs.renameSync(this.#path, (this.#path = this.#placeIn(to, options))));
    }
  }
  const { pathOf } = Entry;

  class Directory extends Entry {
    create({ intermediates = false, idempotent = false } = {}) {
      if (this.exists && !idempotent) throw codedError('ERR_UNABLE_TO_CREATE', 'It already exists');
      if (!this.exists) fs.mkdirSync(pathOf(this), { recursive: intermediates });
    }
    listAsRecords() {
      return fs.readdirSync(pathOf(this), { withFileTypes: true }).map((entry) => ({
        isDirectory: entry.isDirectory(),
        uri: pathToFileURL(join(pathOf(this), entry.name)).href,
      }));
    }
  }

  class File extends Entry {
    get size() {
      return statOf(pathOf(this))?.size ?? 0;
    }
    create({ overwrite = false, intermediates = false } = {}) {
      if (intermediates) fs.mkdirSync(dirname(pathOf(this)), { recursive: true });
      fs.writeFileSync(pathOf(this), '', { flag: overwrite ? 'w' : 'wx' });
    }
    write(content) {
      const bytes = content instanceof ArrayBuffer ? Buffer.from(content) : content;
      return app.later(() => fs.writeFileSync(pathOf(this), bytes));
    }
    digest(algorithm) {
      const name = { MD5: 'md5', 'SHA-256': 'sha256' }[algorithm];
      return app.later(() =>
        createHash(name)
          .update(fs.readFileSync(pathOf(this)))
          .digest('hex'),
      );
    }
    open(mode) {
      return new Handle(fs.openSync(pathOf(this), { r: 'r', w: fs.constants.O_WRONLY, rw: 'r+' }[mode]));
    }
  }

  class Handle {
    offset = 0;
    constructor(private descriptor: number) {
      descriptors.add(descriptor);
    }
    get size() {
      return fs.fstatSync(this.descriptor).size;
    }
    readBytesSync(length: number) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
      this.offset += fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
      return bytes;
    }
    writeBytesSync(bytes: Uint8Array) {
      takeRoom(bytes.length);
      this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    }
    close() {
      if (descriptors.delete(this.descriptor)) fs.closeSync(this.descriptor);
      this.descriptor = -1;
    }
  }

  defineExpoModule(app, 'FileSystem', {
    FileSystemFile: File,
    FileSystemDirectory: Directory,
    FileSystemUploadTask: uploadTaskOf(app),
    documentDirectory: folderUri(phone.documents),
    cacheDirectory: folderUri(phone.cache),
    get availableDiskSpace() {
      return phone.freeBytes;
    },
    ...app.promised({
      pickDirectoryAsync() {
        if (phone.picks) return { uri: folderUri(phone.picks) };
        throw codedError(phone.os === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED');
      },
    }),
  });
}
