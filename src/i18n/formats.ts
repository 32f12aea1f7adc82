import { type Locale, localeStore } from './locale';
import { PluralRules } from './plural-rules';

const SIZE_UNITS = ['kB', 'MB', 'GB', 'TB'];
const twoDigits = (value: number) => String(value).padStart(2, '0');
const yearOf = (at: number) => new Date(at).getFullYear();

function clock(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** A length or position to the nearest second: `0:07`, `12:30`, `1:02:03`. */
export const formatDuration = (ms: number): string => clock(Math.round(ms / 1000));

function createFormats({ language, tag }: Locale) {
  const date = new Intl.DateTimeFormat(tag, { day: 'numeric', month: 'short', year: 'numeric' });
  const day = new Intl.DateTimeFormat(tag, { day: 'numeric', month: 'short' });
  const time = new Intl.DateTimeFormat(tag, { timeStyle: 'short' });
  const preciseTime = new Intl.DateTimeFormat(tag, { timeStyle: 'medium' });
  const number = new Intl.NumberFormat(tag, { maximumFractionDigits: 2 });
  const size = new Intl.NumberFormat(tag, { maximumFractionDigits: 1 });
  const percent = new Intl.NumberFormat(tag, { style: 'percent' });
  // The default matcher of the phone's polyfill needs Intl.Locale, which Hermes lacks.
  const plurals = new PluralRules(language, { localeMatcher: 'lookup' });

  return {
    date: (at: number) => date.format(at),
    time: (at: number) => time.format(at),
    preciseTime: (at: number) => preciseTime.format(at),
    /** Names the year only if it is not this one. */
    dateTime: (at: number) => `${(yearOf(at) === yearOf(Date.now()) ? day : date).format(at)}, ${time.format(at)}`,
    duration: formatDuration,
    number: (value: number) => number.format(value),
    percent: (fraction: number) => percent.format(fraction),
    size(bytes: number) {
      // What would round to 1,000 kB is 1 MB.
      const power = Math.min(Math.max(Math.floor(Math.log10(bytes / 0.99995) / 3), 1), SIZE_UNITS.length);
      return `${size.format(bytes / 1000 ** power)}\u00A0${SIZE_UNITS[power - 1]}`;
    },
    plural: (count: number, one: string, other: string) =>
      (plurals.select(count) === 'one' ? one : other).replace('#', number.format(count)),
  };
}

export type Formats = ReturnType<typeof createFormats>;

const formatsByTag = new Map<string, Formats>();

/** For code outside React. Components call `useFormats`. Times are milliseconds since 1970. */
export function formats(locale = localeStore.getState()): Formats {
  const known = formatsByTag.get(locale.tag) ?? createFormats(locale);
  formatsByTag.set(locale.tag, known);
  return known;
}

/** For use inside a message: `plural(count, '# dictation', '# dictations')`. */
export const plural: Formats['plural'] = (count, one, other) => formats().plural(count, one, other);
