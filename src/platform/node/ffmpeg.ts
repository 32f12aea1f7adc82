import { spawn } from 'node:child_process';
import { text } from 'node:stream/consumers';
import { AppError } from '@/core/errors';

/** Streams a sound through ffmpeg as mono samples. `input` is the arguments that name it. */
export async function* decodedByFfmpeg(input: string[], sampleRate: number, stdin?: Uint8Array) {
  const mono = ['-vn', '-ac', '1', '-rematrix_maxval', '1', '-ar', String(sampleRate)];
  const output = [...mono, '-flush_packets', '0', '-f', 'f32le', 'pipe:1'];
  const ffmpeg = spawn('ffmpeg', ['-v', 'error', '-protocol_whitelist', 'file,pipe,cache', ...input, ...output]);
  const exit = new Promise((resolve) => ffmpeg.on('close', resolve).on('error', resolve));
  const complaint = text(ffmpeg.stderr);
  // ffmpeg may stop reading early; its exit code tells why.
  ffmpeg.stdin.on('error', () => {}).end(stdin);
  try {
    let rest: Buffer = Buffer.alloc(0);
    for await (const piece of ffmpeg.stdout) {
      const bytes = Buffer.concat([rest, piece as Buffer]);
      const whole = bytes.length - (bytes.length % 4);
      rest = bytes.subarray(whole);
      yield new Float32Array(bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + whole));
    }
    const status = await exit;
    if (status instanceof Error)
      throw new AppError('unexpected', `ffmpeg is needed to decode sound: ${status.message}`);
    if (status !== 0) throw new AppError('undecodable', (await complaint).trim());
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}
