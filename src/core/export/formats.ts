import type { FileInfo } from '../audio/file-info';
import type { Pace } from '../pace';
import type { Decoder } from '../ports/audio';
import type { FileWriter } from '../ports/files';
import type { Sound } from '../takes/sound';
import type { TakeReader } from '../takes/take-reader';
import { writeMp4 } from './write-mp4';
import { writeWave } from './write-wave';

export interface Rendering {
  sound: Sound;
  info: FileInfo;
  reader: TakeReader;
  decoder: Decoder;
  output: FileWriter;
  pace: Pace;
}

export const FORMATS = {
  m4a: { mimeType: 'audio/mp4', write: writeMp4 },
  wav: { mimeType: 'audio/wav', write: writeWave },
} as const;

export type ExportFormat = keyof typeof FORMATS;

export const EXPORT_FORMATS = Object.keys(FORMATS) as ExportFormat[];
