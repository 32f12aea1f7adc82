import { FRAME_SAMPLES, msToFrames } from '../audio/grid';
import type { Mode } from '../library/settings';
import type { Statement } from '../ports/database';
import type { Files } from '../ports/files';

export type TakeFormat = 'aac' | 'pcm';

export const PCM_FRAME_BYTES = FRAME_SAMPLES * 2;

export const MAX_TAKE_FRAMES = msToFrames(15 * 60_000);

/** With one more take on top, its WAVE file still fits that format's 4 GiB. */
export const MAX_DICTATION_FRAMES = msToFrames(12 * 3_600_000);

export interface TakeFile {
  id: string;
  path: string;
  format: TakeFormat;
  createdAt: number;
}

/** A finished recording. Its file is never written again. */
export interface Take extends TakeFile {
  frames: number;
  sizeBytes: number;
  /** Of an AAC take's ADTS packets. There is one more than frames: frame n comes out of packets n and n + 1. */
  packetSizes: Uint16Array | null;
  /** One byte a frame; null until it has been rebuilt after a crash. */
  peaks: Uint8Array | null;
}

/** What a take is meant to become. It is stored before the first sample, for recovery. */
export interface Intent {
  dictationId: string;
  /** The version in which `at` was chosen. */
  version: number | null;
  at: number;
  mode: Mode;
}

export const TAKES_FOLDER = 'takes';

/** The name says enough to regroup and order the takes if the database is ever lost. */
export function newTakeFile(id: string, dictationId: string, format: TakeFormat, createdAt: number): TakeFile {
  return { id, format, createdAt, path: `${TAKES_FOLDER}/${dictationId}_${createdAt}_${id}.${format}` };
}

function parseTakeFileName(name: string): (TakeFile & { dictationId: string }) | null {
  const [, dictationId, createdAt, id, format] = /^([a-z\d-]+)_(\d+)_([a-z\d-]+)\.(aac|pcm)$/i.exec(name) ?? [];
  if (!dictationId || !id) return null;
  return { ...newTakeFile(id, dictationId, format as TakeFormat, Number(createdAt)), dictationId };
}

export const listTakeFiles = async (files: Files) =>
  (await files.list(TAKES_FOLDER)).flatMap(({ name }) => parseTakeFileName(name) ?? []);

export const parseTakePath = (path: string) => parseTakeFileName(path.slice(TAKES_FOLDER.length + 1));

/** Without an intent, a take that never finishes is thrown away. */
export function openTake({ id, path, format, createdAt }: TakeFile, intent: Intent | null): Statement {
  const sql = `INSERT INTO takes (id, state, path, format, createdAt, intent) VALUES (?, 'open', ?, ?, ?, ?)`;
  return [sql, id, path, format, createdAt, intent && JSON.stringify(intent)];
}

export function putTake(take: Take): Statement {
  const { id, path, format, createdAt, frames, sizeBytes, packetSizes: sizes, peaks } = take;
  const sql = `INSERT INTO takes VALUES (?, 'saved', ?, ?, ?, ?, ?, NULL, ?, ?) ON CONFLICT DO UPDATE SET
    state = 'saved', intent = NULL, frames = excluded.frames, sizeBytes = excluded.sizeBytes,
    packetSizes = excluded.packetSizes, peaks = excluded.peaks`;
  const sizeBytesLittleEndian = sizes && new Uint8Array(sizes.slice().buffer);
  return [sql, id, path, format, createdAt, frames, sizeBytes, sizeBytesLittleEndian, peaks];
}

/** Saves a take and its first use in one go, so that a saved take is never without one. */
export function saveTake(take: Take, dictationId: string): Statement[] {
  return [putTake(take), ['INSERT OR IGNORE INTO takeUses (dictationId, takeId) VALUES (?, ?)', dictationId, take.id]];
}

export type TakeRow = Omit<Take, 'packetSizes'> & { packetSizes: Uint8Array | null };

export const SELECT_TAKES_OF_DICTATION = `SELECT id, path, format, createdAt, frames, sizeBytes, packetSizes, peaks
  FROM takeUses JOIN takes ON id = takeId WHERE dictationId = ?`;

export function takeFromRow(row: TakeRow): Take {
  return { ...row, packetSizes: row.packetSizes && new Uint16Array(new Uint8Array(row.packetSizes).buffer) };
}
