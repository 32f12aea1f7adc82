import { strToU8 } from 'fflate';
import type { FileReader, Files, FileWriter } from './ports/files';

export async function withReader<Result>(
  files: Files,
  path: string,
  use: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await files.open(path);
  try {
    return await use(reader);
  } finally {
    await reader.close();
  }
}

/** Leaves either the whole file or none. */
export async function writeWhole(files: Files, path: string, fill: (writer: FileWriter) => Promise<void>) {
  try {
    const writer = await files.create(path);
    try {
      await fill(writer);
    } finally {
      await writer.close();
    }
  } catch (error) {
    await files.remove(path).catch(() => {});
    throw error;
  }
}

/** So that a crash leaves no half file that passes for a whole one. */
export async function viaDraft(files: Files, path: string, write: (draft: string) => Promise<void>): Promise<void> {
  await write(`${path}.part`);
  await files.move(`${path}.part`, path);
}

export function writeText(files: Files, path: string, text: string): Promise<void> {
  return viaDraft(files, path, (draft) => writeWhole(files, draft, (writer) => writer.append(strToU8(text))));
}
