import { strFromU8 } from 'fflate';
import { viewOf } from '../../audio/bytes';
import { AppError } from '../../errors';
import type { Pace } from '../../pace';
import type { FileReader } from '../../ports/files';
import { CENTRAL, END, END_64, LOCAL, LOCATOR_64, MAX_16, MAX_32, PIECE_BYTES, ZIP64_FIELD } from './format';

export interface ZipEntry {
  name: string;
  encrypted: boolean;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  offset: number;
}

export const damaged = (why: string): AppError => new AppError('backup-damaged', `The backup is damaged: ${why}`);

const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

/** An archive's entries by name. Names are only ever looked up; nothing is written under them. */
export async function readDirectory(file: FileReader, pace: Pace): Promise<Map<string, ZipEntry>> {
  const { start, length } = await findDirectory(file);
  const entries = new Map<string, ZipEntry>();
  // By length and not by count, which some archivers let overflow.
  for (let done = 0; done < length;) {
    const bytes = await file.read(start + done, Math.min(PIECE_BYTES, length - done));
    const view = viewOf(bytes);
    let at = 0;
    while (at + CENTRAL.bytes <= bytes.length) {
      if (view.getUint32(at, true) !== CENTRAL.signature) throw damaged('its directory is broken');
      const extraAt = at + CENTRAL.bytes + view.getUint16(at + 28, true);
      const commentAt = extraAt + view.getUint16(at + 30, true);
      const end = commentAt + view.getUint16(at + 32, true);
      if (end > bytes.length) break;
      const entry: ZipEntry = {
        // Windows PowerShell 5 writes backslashes.
        name: strFromU8(bytes.subarray(at + CENTRAL.bytes, extraAt), true).replace(/\\/g, '/'),
        encrypted: (view.getUint16(at + 8, true) & 1) === 1,
        method: view.getUint16(at + 10, true),
        crc: view.getInt32(at + 16, true),
        packedSize: view.getUint32(at + 20, true),
        size: view.getUint32(at + 24, true),
        offset: view.getUint32(at + 42, true),
      };
      widen(entry, view, extraAt, commentAt);
      if (entry.offset + LOCAL.bytes + entry.packedSize > start) throw damaged(`${entry.name} lies outside it`);
      entries.set(entry.name, entry);
      at = end;
    }
    if (at === 0) throw damaged('its directory is cut short');
    done += at;
    await pace(0);
  }
  return entries;
}

async function findDirectory(file: FileReader): Promise<{ start: number; length: number }> {
  const tailAt = Math.max(0, file.size - LOCATOR_64.bytes - END.bytes - MAX_16);
  const tail = viewOf(await file.read(tailAt, file.size - tailAt));
  let at = tail.byteLength - END.bytes;
  while (at >= 0 && tail.getUint32(at, true) !== END.signature) at--;
  if (at < 0) {
    const head = await file.read(0, 4);
    const isZip = head.length === 4 && viewOf(head).getUint32(0, true) === LOCAL.signature;
    throw isZip ? damaged('it is cut short') : new AppError('not-a-backup', 'This is no zip file');
  }
  let place = { length: tail.getUint32(at + 12, true), start: tail.getUint32(at + 16, true) };
  const locatorAt = at - LOCATOR_64.bytes;
  if (locatorAt >= 0 && tail.getUint32(locatorAt, true) === LOCATOR_64.signature) {
    const endAt = uint64(tail, locatorAt + 8);
    if (endAt + END_64.bytes > file.size) throw damaged('its zip64 record lies outside it');
    const end = viewOf(await file.read(endAt, END_64.bytes));
    place = { length: uint64(end, 40), start: uint64(end, 48) };
  }
  if (place.start + place.length > file.size) throw damaged('its directory lies outside it');
  return place;
}

function widen(entry: ZipEntry, view: DataView, from: number, to: number): void {
  for (let at = from; at + 4 <= to; at += 4 + view.getUint16(at + 2, true)) {
    if (view.getUint16(at, true) !== ZIP64_FIELD) continue;
    const widened = (['size', 'packedSize', 'offset'] as const).filter((key) => entry[key] === MAX_32);
    if (at + 4 + 8 * widened.length > to) throw damaged(`the size of ${entry.name} is missing`);
    widened.forEach((key, index) => (entry[key] = uint64(view, at + 4 + 8 * index)));
  }
}
