import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { createHash } from 'node:crypto';
import { resolve } from 'node:path';

/** A WAVE file from one of ffmpeg's expressions in `t`, such as `0.3*sin(2*PI*440*t)`. */
export function soundFile(expression: string, seconds: number) {
  const source = `aevalsrc='${expression}':s=48000:d=${seconds}`;
  const path = resolve(`.cache/sounds/${createHash('sha1').update(source).digest('hex')}.wav`);
  if (!existsSync(path)) {
    mkdirSync('.cache/sounds', { recursive: true });
    const partial = `${path}.${process.pid}`;
    execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, '-f', 'wav', '-y', partial]);
    renameSync(partial, path);
  }
  return path;
}

/** A steady tone at -10 dBFS. The noise suppressor may take it for noise. */
export const toneFile = (hertz: number, seconds = 5) => soundFile(`0.316*sin(2*PI*${hertz}*t)`, seconds);
