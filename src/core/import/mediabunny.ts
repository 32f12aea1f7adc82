import type * as Mediabunny from 'mediabunny';
import type { FileReader } from '../ports/files';

export type Library = typeof Mediabunny;

const CACHE_BYTES = 2 ** 21;

/** On demand: it is large, and most launches import nothing. */
export async function loadLibrary(): Promise<Library> {
  const library = await import('mediabunny');
  // It would warn of the codecs that it has no name for, which are decoded here all the same.
  library.Logging.level = library.LogLevel.Silent;
  return library;
}

export function inputOf(
  { Input, CustomSource }: Library,
  file: FileReader,
  formats: Mediabunny.InputFormat[],
  from = 0,
) {
  const source = new CustomSource({
    getSize: () => file.size - from,
    read: (start, end) => file.read(from + start, end - start),
    prefetchProfile: 'fileSystem',
    maxCacheSize: CACHE_BYTES,
    // A read ahead may fail once the file is closed. One that is needed fails its caller.
    handleUnhandledError: () => {},
  });
  return new Input({ source, formats });
}

/** Such a file is nothing but its packets, one after the other. */
export const isBare = ({ MP3, ADTS }: Library, format: Mediabunny.InputFormat): boolean =>
  format === MP3 || format === ADTS;
