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
