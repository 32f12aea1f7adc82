import type { Dictation } from './dictation';

export interface Filter {
  /** Every word must occur in the name or the job details. */
  text?: string;
  /** The dictation must have all of them. */
  tagIds?: readonly string[];
  /** Created at or after this time. */
  from?: number;
  /** Created before this time. */
  to?: number;
  /** `unsent` is all that the office does not have in its current form. */
  delivery?: 'unsent' | 'queued' | 'sent' | 'failed';
}

const LETTERS_WITHOUT_ACCENT_FORM: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** "Müller" is typed as "muller" and as "mueller", so text has up to two spellings. */
export function spellingsOf(text: string): string[] {
  const decomposed = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[ßøæœłđı]/g, (letter) => LETTERS_WITHOUT_ACCENT_FORM[letter]!);
  const spellings = [decomposed, decomposed.replace(/([aou])\u0308/g, '$1e')];
  return [...new Set(spellings.map((spelling) => spelling.replace(/[\u0300-\u036f]/g, '')))];
}

export function searchKeyOf({ name, details }: Dictation): string {
  const fields = [name, details.author, details.workType, details.reference, details.note];
  return spellingsOf(fields.filter(Boolean).join('\n')).join('\n');
}

export function changedSinceSent({ sentVersion, version }: Dictation): boolean {
  return sentVersion !== null && sentVersion !== version;
}

function hasDelivery(dictation: Dictation, wanted: NonNullable<Filter['delivery']>): boolean {
  if (wanted === 'queued' || wanted === 'failed') return dictation.deliveryStatus === wanted;
  const sent = dictation.sentVersion !== null && !changedSinceSent(dictation);
  return sent === (wanted === 'sent');
}

export function filterDictations(dictations: readonly Dictation[], filter: Filter): readonly Dictation[] {
  const { text = '', tagIds = [], from, to, delivery } = filter;
  let found = dictations;
  if (from !== undefined) found = found.filter(({ createdAt }) => createdAt >= from);
  if (to !== undefined) found = found.filter(({ createdAt }) => createdAt < to);
  for (const id of tagIds) found = found.filter((dictation) => dictation.tagIds.includes(id));
  if (delivery) found = found.filter((dictation) => hasDelivery(dictation, delivery));
  for (const word of new Set(text.split(/\s+/).filter(Boolean))) {
    const [plain = '', spelledOut] = spellingsOf(word);
    found = found.filter(
      ({ searchKey }) => searchKey.includes(plain) || (spelledOut !== undefined && searchKey.includes(spelledOut)),
    );
  }
  return found;
}
