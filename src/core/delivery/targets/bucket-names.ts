const BUCKET_NAME = /^[a-z0-9][a-z0-9._-]{1,61}[a-z0-9]$/;
/** What Windows, where many offices keep these files, takes neither as a file nor as a folder. */
const BAD_SEGMENT = /^$|[. ]$|[\\:*?"<>|]|^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const MAX_SEGMENT_BYTES = 255;
/** S3 takes keys of 1,024 bytes, and the backend puts the bucket's name in front. */
const MAX_NAME_BYTES = 900;

/** 3 to 63 lower-case letters, digits, dots, hyphens and underscores, with a letter or digit at each end. */
export const isBucketName = (name: string): boolean => BUCKET_NAME.test(name) && !BAD_SEGMENT.test(name);

/** File and folder names joined by `/`, which stay inside the bucket on any disk. */
export function isObjectName(name: string): boolean {
  const bytesOf = (text: string) => new TextEncoder().encode(text).length;
  return (
    bytesOf(name) <= MAX_NAME_BYTES &&
    !Array.from(name).some((character) => character < ' ' || character === '\x7f') &&
    name.split('/').every((segment) => !BAD_SEGMENT.test(segment) && bytesOf(segment) <= MAX_SEGMENT_BYTES)
  );
}
