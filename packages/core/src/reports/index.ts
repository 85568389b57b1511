import { z } from 'zod';

export const REPORT_REASONS = ['spam', 'harassment', 'offensive', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_REPORT_DETAILS = 500;

/** The body of every route that reports a person or a note. */
export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  details: z.string().trim().max(MAX_REPORT_DETAILS).optional(),
});
export type Report = z.infer<typeof reportSchema>;
