import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect } from 'vitest';

function quietly(command, ...args) {
  const { status, stdout, stderr } = spawnSync(command, args, { maxBuffer: Infinity });
  expect([status, stderr.toString()], command).toEqual([0, '']);
  return stdout;
}

const floats = (bytes) => new Float32Array(new Uint8Array(bytes).buffer);

export const ffmpeg = (file) =>
  floats(quietly('ffmpeg', '-v', 'warning', '-guess_layout_max', '0', '-i', file, '-f', 'f32le', '-'));

/** faad makes two channels of one. */
export function faad(file) {
  quietly('faad', '-q', '-f', '2', '-b', '4', '-o', `${file}.raw`, file);
  return floats(readFileSync(`${file}.raw`)).filter((_, index) => index % 2 === 0);
}

/** ffprobe warns that it has no decoder for any chapter track, so only its errors count. */
export const ffprobe = (file) =>
  JSON.parse(quietly('ffprobe', '-v', 'error', '-of', 'json', '-show_format', '-show_streams', '-show_chapters', file));

/** Both of Chromium's ways to read a file: as samples, and as a player does. */
export async function chromium(page, file) {
  const { base64, duration } = await page.evaluate(
    async (encoded) => {
      const bytes = Uint8Array.fromBase64(encoded);
      const player = new Audio(URL.createObjectURL(new Blob([bytes])));
      await new Promise((resolve, reject) => Object.assign(player, { oncanplaythrough: resolve, onerror: reject }));
      const decoded = await new OfflineAudioContext(1, 1, 44100).decodeAudioData(bytes.buffer);
      return { base64: new Uint8Array(decoded.getChannelData(0).slice().buffer).toBase64(), duration: player.duration };
    },
    readFileSync(file, 'base64'),
  );
  return { samples: floats(Buffer.from(base64, 'base64')), duration };
}
