import { z } from 'zod';

export const REPORT_REASONS = ['spam', 'harassment', 'offensive', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The body of every route that reports a person or a note. */
export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  details: z.string().trim().max(500).optional(),
});
export type Report = z.infer<typeof reportSchema>;
