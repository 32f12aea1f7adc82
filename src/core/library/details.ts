import { z } from 'zod';
import type { Dictation } from './dictation';
import { tidyLine, tidyLines } from './names';
import { filterDictations, fitsTyped } from './search';

export const DETAIL_LIMITS = { author: 120, workType: 120, reference: 120, note: 2000 } as const;

export type DetailField = keyof typeof DETAIL_LIMITS;

const text = (field: DetailField, tidy = tidyLine) => z.string().overwrite(tidy).max(DETAIL_LIMITS[field]).optional();

/** What the office needs to know about a job. A field that is absent is empty, and the priority normal. */
export const detailsSchema = z.object({
  priority: z.enum(['normal', 'urgent']).optional(),
  author: text('author'),
  workType: text('workType'),
  reference: text('reference'),
  note: text('note', tidyLines),
});

export type JobDetails = z.infer<typeof detailsSchema>;

export function sameDetails(a: JobDetails, b: JobDetails): boolean {
  const fields = Object.keys(DETAIL_LIMITS) as DetailField[];
  return (a.priority ?? 'normal') === (b.priority ?? 'normal') && fields.every((it) => (a[it] ?? '') === (b[it] ?? ''));
}

/** The values of a field in these dictations that fit what has been typed, in the order of the list and once each. */
export function suggestDetails(
  dictations: readonly Dictation[],
  field: DetailField,
  typed: string,
  limit: number,
): string[] {
  const fits = fitsTyped(typed);
  const seen = new Set<string | undefined>([undefined, '', tidyLine(typed)]);
  const found: string[] = [];
  for (const { details } of filterDictations(dictations, { text: typed })) {
    const value = details[field];
    if (seen.has(value)) continue;
    seen.add(value);
    if (fits(value!) && found.push(value!) === limit) break;
  }
  return found;
}
