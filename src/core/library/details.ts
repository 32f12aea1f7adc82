import { z } from 'zod';

export const DETAIL_LIMITS = { author: 120, workType: 120, reference: 120, note: 2000 } as const;

const text = (limit: number) => z.string().trim().max(limit).optional();

/** What the office needs to know about a job. A field that is absent is empty, and the priority normal. */
export const detailsSchema = z.object({
  priority: z.enum(['normal', 'urgent']).optional(),
  author: text(DETAIL_LIMITS.author),
  workType: text(DETAIL_LIMITS.workType),
  reference: text(DETAIL_LIMITS.reference),
  note: text(DETAIL_LIMITS.note),
});

export type JobDetails = z.infer<typeof detailsSchema>;
