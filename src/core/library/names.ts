import { AppError, type ErrorCode } from '../errors';

export const NAME_LIMIT = 120;
export const TAG_LIMIT = 40;

/** Soft hyphens, zero-width spaces and marks of direction. Joiners stay: emoji and some scripts need them. */
export const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Pasted text brings line breaks, invisible characters and decomposed umlauts along. */
export const tidyLine = (text: string): string =>
  text
    .replace(INVISIBLE, '')
    // Half a character, from text that was cut off, cannot be stored.
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (units) => (units.length === 2 ? units : ''))
    .normalize('NFC')
    // eslint-disable-next-line no-control-regex
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
    .trim();

export const tidyLines = (text: string): string =>
  text
    .split(/\r\n?|[\n\v\u2028\u2029]/)
    .map(tidyLine)
    .join('\n')
    .trim();

function checked(text: string, limit: number, code: ErrorCode): string {
  const clean = tidyLine(text);
  const length = /[^ \u200c-\u200d]/.test(clean) ? [...clean].length : 0;
  if (length < 1 || length > limit) throw new AppError(code, `It must have 1 to ${limit} characters, not ${length}`);
  return clean;
}

export const checkedName = (name: string): string => checked(name, NAME_LIMIT, 'invalid-name');

export const checkedTagLabel = (label: string): string => checked(label, TAG_LIMIT, 'invalid-tag');

/** Shortens a name that the app makes up, such as a file's, until it and the suffix fit. */
export function fittedName(name: string, suffix = ''): string {
  return [...tidyLine(name)].slice(0, NAME_LIMIT - suffix.length).join('') + suffix;
}

/** "Letter" is followed by "Letter (2)", and that by "Letter (3)". A year in brackets is part of the name. */
export function nextNumberedName(name: string, taken: ReadonlySet<string>): string {
  const [, stem = name, number = '1'] = /^(.+) \((\d{1,3})\)$/.exec(name) ?? [];
  for (let next = Number(number) + 1; ; next++) {
    const candidate = fittedName(stem, ` (${next})`);
    if (!taken.has(candidate)) return candidate;
  }
}

/** "Dictation 2027-01-06 09:30" in local time, with the word in the user's language. */
export function defaultName(word: string, time: number): string {
  const local = new Date(time - new Date(time).getTimezoneOffset() * 60_000);
  return `${word} ${local.toISOString().slice(0, 16).replace('T', ' ')}`;
}
