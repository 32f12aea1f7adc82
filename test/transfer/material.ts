import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Two voices that never repeat, so that sound which is moved, doubled or lost shows. */
const SOUND = '0.3*sin(2*PI*(200*t+4*t*t))*sin(3*t+1)|0.2*sin(2*PI*(900*t-3*t*t))';

/** Makes `name` in `folder`. `options` are ffmpeg's for the output. */
export function audioFile(folder, name, seconds, options = '') {
  const file = path.join(folder, name);
  const source = ['-f', 'lavfi', '-i', `aevalsrc='${SOUND}':s=8000:d=${seconds}`];
  execFileSync('ffmpeg', ['-v', 'error', ...source, '-ar', '44100', ...options.split(' ').filter(Boolean), '-y', file]);
  return file;
}

/** Bytes as the file picker hands them over. */
export function pickedBytes(bytes, name = 'file') {
  const read = async (at, length) => new Uint8Array(bytes.subarray(at, at + length));
  return { name, size: bytes.length, read, close: async () => {} };
}

export function pick({ engine: { platform } }, file) {
  platform.shell.choice = file;
  return platform.shell.pick();
}

export const importFile = async (device, file, work?) =>
  device.engine.transfers.importAudio(await pick(device, file), work);

export const restoreFile = async (device, file, work?) =>
  device.engine.transfers.restore(await pick(device, file), work);

export async function backUpTo({ engine }, file, work?) {
  engine.platform.shell.choice = file;
  return { ...(await engine.transfers.backUp('Backup', work)), file };
}

/** Makes every step of long work report progress, as on a slow device. */
export const slowly = (platform) => {
  let time = platform.clock.now();
  return { ...platform, clock: Object.create(platform.clock, { now: { value: () => (time += 20) } }) };
};

/** Cancels once the work has got past `fraction`. */
export function cancelAt(fraction) {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: (done) => done > fraction && controller.abort() };
}
