import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

// expo-file-system over real files, refusing what its iOS and Android code refuses.
export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? part));
    this.name = basename(this.path);
  }
  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  get parentDirectory() {
    return new Directory(dirname(this.path));
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Destination already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.stats?.size ?? 0;
  }
  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  async move(to, { overwrite = false } = {}) {
    if (to.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, to.path);
  }
  async digest(algorithm) {
    return createHash({ MD5: 'md5', 'SHA-256': 'sha256' }[algorithm]).update(fs.readFileSync(this.path)).digest('hex');
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      size: this.size,
      readBytesSync(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytesSync(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  document: new Directory(fs.mkdtempSync(join(tmpdir(), 'dictation-phone-'))),
  availableDiskSpace: 1e10,
};
