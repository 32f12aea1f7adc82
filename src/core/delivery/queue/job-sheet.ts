import { framesToMs } from '../../audio/grid';
import type { PlacedMark } from '../../editing/marks';
import { formatDate, type Facts } from '../pattern';

const WORDS = {
  en: {
    name: 'Dictation',
    recorded: 'Recorded',
    date: 'YYYY-MM-DD HH:mm',
    length: 'Length',
    priority: 'Priority',
    urgent: 'URGENT',
    normal: 'normal',
    author: 'Author',
    workType: 'Work type',
    reference: 'Reference',
    tags: 'Tags',
    note: 'Note',
    sentBefore: 'Sent before as',
    mark: 'Mark',
  },
  de: {
    name: 'Diktat',
    recorded: 'Aufgenommen',
    date: 'DD.MM.YYYY HH:mm',
    length: 'Länge',
    priority: 'Priorität',
    urgent: 'EILT',
    normal: 'normal',
    author: 'Verfasser',
    workType: 'Dokumentart',
    reference: 'Aktenzeichen',
    tags: 'Schlagwörter',
    note: 'Hinweis',
    sentBefore: 'Zuvor gesendet als',
    mark: 'Marke',
  },
};

function clockTime(frames: number): string {
  const seconds = Math.round(framesToMs(frames) / 1000);
  const pair = (value: number) => String(Math.floor(value)).padStart(2, '0');
  return `${pair(seconds / 3600)}:${pair((seconds / 60) % 60)}:${pair(seconds % 60)}`;
}

/** One `Label: value` a line, and further lines of a value indented. The BOM and CRLF are for Windows. */
export function jobSheetText(
  facts: Facts,
  marks: readonly PlacedMark[],
  sentBeforeAs: readonly string[],
  language: keyof typeof WORDS,
): string {
  const words = WORDS[language];
  const { details } = facts;
  const rows = [
    [words.name, facts.name],
    [words.sentBefore, sentBeforeAs.join('\n')],
    [words.recorded, formatDate(facts.createdAt, words.date)],
    [words.length, clockTime(facts.frames)],
    [words.priority, words[details.priority ?? 'normal']],
    [words.author, details.author],
    [words.workType, details.workType],
    [words.reference, details.reference],
    [words.tags, facts.tags.join(', ')],
    [words.note, details.note],
    ...marks.map(({ at, note }, index) => [`${words.mark} ${index + 1}`, `${clockTime(at)} ${note}`.trim()]),
  ];
  const lines = rows.flatMap(([label, value]) =>
    value ? `${label}: ${value.replace(/\r\n?|\n/g, '\r\n  ')}\r\n` : [],
  );
  return `\ufeff${lines.join('')}`;
}
