import type { Dictation, Tag } from './dictation';
import { INVISIBLE, tidyLine } from './names';

export interface Filter {
  /** Every word must occur in the name, the job details or a tag. */
  text?: string;
  /** The dictation must have all of them. */
  tagIds?: readonly string[];
  /** Created at or after this time. */
  from?: number;
  /** Created before this time. */
  to?: number;
  /** Only the urgent ones. */
  urgent?: boolean;
  /** `unsent` is all that the office does not have in its current form. */
  delivery?: 'unsent' | 'queued' | 'sent' | 'failed';
}

/** Letters that have no form with an accent, and the punctuation that keyboards and word processors swap in. */
const PLAIN_FORMS = {
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘’‚ʼ´`': "'",
  '“”„«»': '"',
  '‐‑‒–—−': '-',
};
const plainForm = new Map(Object.entries(PLAIN_FORMS).flatMap(([signs, plain]) => [...signs].map((it) => [it, plain])));
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** "Müller" is typed as "muller" and as "mueller", so text has up to two spellings. */
function spellingsOf(text: string): string[] {
  const decomposed = text
    .replace(INVISIBLE, '')
    .toLowerCase()
    .replace(HAS_PLAIN_FORM, (sign) => plainForm.get(sign)!)
    .normalize('NFKD')
    .toLowerCase();
  const spellings = [decomposed, decomposed.replace(/([aou])\u0308/g, '$1e')];
  return [...new Set(spellings.map((spelling) => spelling.replace(/[\u0300-\u036f]/g, '')))];
}

/** Tells whether a text holds what has been typed so far, in any spelling. */
export function fitsTyped(typed: string): (text: string) => boolean {
  const wanted = spellingsOf(tidyLine(typed));
  return (text) => spellingsOf(text).some((spelling) => wanted.some((part) => spelling.includes(part)));
}

export function searchKeyOf({ name, details }: Pick<Dictation, 'name' | 'details'>): string {
  const { author, workType, reference, note } = details;
  // "12 O 345/26" is also typed without its spaces.
  const fields = new Set([name, author, workType, reference, reference?.replace(/ /g, ''), note]);
  return spellingsOf([...fields].filter(Boolean).join('\n')).join('\n');
}

export const isUrgent = ({ details }: Dictation): boolean => details.priority === 'urgent';

export const isSentAsItIs = ({ sentVersion, version }: Dictation): boolean =>
  sentVersion !== null && sentVersion === version;

const HAS_DELIVERY: Record<NonNullable<Filter['delivery']>, (dictation: Dictation) => boolean> = {
  queued: ({ deliveryStatus }) => deliveryStatus === 'queued',
  failed: ({ deliveryStatus }) => deliveryStatus === 'failed',
  sent: isSentAsItIs,
  unsent: (dictation) => !isSentAsItIs(dictation),
};

/** Gives the very same array if the filter asks for nothing. */
export function filterDictations(
  dictations: readonly Dictation[],
  filter: Filter,
  tags: readonly Tag[] = [],
): readonly Dictation[] {
  const { text = '', tagIds = [], from = -Infinity, to = Infinity, urgent, delivery } = filter;
  let found = dictations;
  // What leaves the fewest rows goes first.
  for (const id of tagIds) found = found.filter((dictation) => dictation.tagIds.includes(id));
  if (urgent) found = found.filter(isUrgent);
  const words = [...new Set(tidyLine(text).split(' ').filter(Boolean))].sort((a, b) => b.length - a.length);
  for (const word of words) found = withWord(found, word, tags);
  if (from > -Infinity || to < Infinity) found = found.filter(({ createdAt }) => createdAt >= from && createdAt < to);
  if (delivery) found = found.filter(HAS_DELIVERY[delivery]);
  return found;
}

/** Plain loops, because on Hermes a callback for each of 10,000 rows would take a whole frame. */
function withWord(dictations: readonly Dictation[], word: string, tags: readonly Tag[]): Dictation[] {
  const [plain = '', spelledOut] = spellingsOf(word);
  const fits = fitsTyped(word);
  const fittingTags = new Set(tags.filter(({ label }) => fits(label)).map(({ id }) => id));
  const anyTagFits = fittingTags.size > 0;
  const found: Dictation[] = [];
  for (let row = 0, rows = dictations.length; row < rows; row++) {
    const { searchKey, tagIds } = dictations[row]!;
    let isHit = searchKey.includes(plain) || (spelledOut !== undefined && searchKey.includes(spelledOut));
    for (let tag = anyTagFits ? tagIds.length : 0; tag > 0 && !isHit;) isHit = fittingTags.has(tagIds[--tag]!);
    if (isHit) found.push(dictations[row]!);
  }
  return found;
}
