import { strToU8 } from 'fflate';
import { framesToMs } from '../audio/grid';
import { MAX_STEM_BYTES, safeFileName } from '../export/file-name';
import type { ExportFormat } from '../export/formats';
import type { JobDetails } from '../library/details';
import type { Dictation } from '../library/dictation';
import type { Library } from '../library/library';

/** What a pattern and a job sheet can say of a dictation. */
export interface Facts {
  name: string;
  createdAt: number;
  frames: number;
  tags: readonly string[];
  details: JobDetails;
}

export function factsOf(dictation: Dictation, library: Library): Facts {
  const { name, createdAt, frames, details } = dictation;
  return { name, createdAt, frames, details, tags: library.tagsOf(dictation).map(({ label }) => label) };
}

/** Each is given what follows the colon, as in `{date:YYYYMMDD}` or `{priority:1|0}`. */
const TOKENS = {
  name: ({ name }) => name,
  date: ({ createdAt }, format = 'YYYY-MM-DD') => formatDate(createdAt, format),
  time: ({ createdAt }, format = 'HH:mm') => formatDate(createdAt, format),
  tags: ({ tags }, separator = ', ') => tags.join(separator),
  author: ({ details }) => details.author,
  type: ({ details }) => details.workType,
  ref: ({ details }) => details.reference,
  priority: ({ details }, words = 'urgent|normal') => words.split('|')[details.priority === 'urgent' ? 0 : 1],
  seconds: ({ frames }) => String(Math.round(framesToMs(frames) / 1000)),
} satisfies Record<string, (facts: Facts, argument?: string) => string | undefined>;

export type PatternToken = keyof typeof TOKENS;

export const PATTERN_TOKENS = Object.keys(TOKENS) as PatternToken[];

const TOKEN = /\{\s*([^{}:]*?)\s*(?::([^{}]*))?\}/g;

const SHORTEST_NAME = 20;

const tokenNamed = (typed: string) => PATTERN_TOKENS.find((token) => token === typed.toLowerCase());

export function patternProblem(pattern: string): 'unknown-token' | 'unclosed-brace' | null {
  const rest = pattern.replace(TOKEN, (whole, name: string) => (tokenNamed(name) ? '' : whole));
  if (rest.search(TOKEN) >= 0) return 'unknown-token';
  return /[{}]/.test(rest) ? 'unclosed-brace' : null;
}

/** One line of text. Braces in a dictation's own name stay as they are. */
export function fillPattern(pattern: string, facts: Facts): string {
  const filled = pattern.replace(TOKEN, (whole, name: string, argument?: string) => {
    const token = tokenNamed(name);
    return token ? (TOKENS[token](facts, argument) ?? '') : whole;
  });
  // An empty token at either end leaves its separator behind.
  return filled.replace(/\s+/g, ' ').replace(/^[ _,-]+|[ _,-]+$/g, '') || facts.name;
}

/** A long name gives way first, so that what follows it in the pattern is not cut off. */
export function fileNameFor(pattern: string, facts: Facts, format: ExportFormat): string {
  const letters = [...facts.name];
  const stem = () => fillPattern(pattern.replace(/\.(m4a|wav|mp4|mp3)\s*$/i, ''), { ...facts, name: letters.join('') });
  while (letters.length > SHORTEST_NAME && strToU8(stem()).length > MAX_STEM_BYTES) letters.pop();
  return safeFileName(stem(), format);
}

/** Local time, in either case and with German letters too. As in spreadsheets, `mm` beside hours means minutes. */
export function formatDate(time: number, format: string): string {
  const date = new Date(time);
  const year = date.getFullYear();
  const parts: Record<string, number> = { d: date.getDate(), h: date.getHours(), s: date.getSeconds() };
  return format.replace(/yyyy|jjjj|yy|jj|mm|dd|tt|hh|ss/gi, (field, at: number) => {
    const letter = field[0]!.toLowerCase().replace('t', 'd');
    const isMinutes = /hh[^a-z]?$/i.test(format.slice(0, at)) || /^[^a-z]?ss/i.test(format.slice(at + 2));
    const value = letter === 'm' ? (isMinutes ? date.getMinutes() : date.getMonth() + 1) : (parts[letter] ?? year);
    return String(value).padStart(2, '0').slice(-field.length);
  });
}
