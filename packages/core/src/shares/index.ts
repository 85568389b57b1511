import { z } from 'zod';
import { usernameSchema } from '../accounts';
import { defineEndpoint, MAX_PAGE_SIZE, okSchema, pageOf, pageQuery, timeSchema } from '../api';
import { titleIdSchema, titleSummarySchema } from '../catalog';
import { personSchema } from '../friends';
import { reportSchema } from '../reports';

export const MAX_NOTE_LENGTH = 280;

/** In code points, so that an emoji does not count twice. */
export const noteLength = (note: string): number => [...note.trim()].length;

export const noteSchema = z
  .string()
  .trim()
  .refine(
    note => noteLength(note) <= MAX_NOTE_LENGTH,
    `Use at most ${MAX_NOTE_LENGTH} characters.`,
  );

export const shareSchema = z.object({
  id: z.string(),
  from: personSchema,
  title: titleSummarySchema,
  note: z.string(),
  readAt: timeSchema.nullable(),
  createdAt: timeSchema,
});
export type Share = z.infer<typeof shareSchema>;

/** The words of a share's notification, from the server or raised on the phone. */
export function shareAnnouncement({
  from,
  title,
  note,
}: {
  from: { username: string };
  title: { name: string };
  note: string;
}): { title: string; body: string } {
  return {
    title: `${from.username} sent you ${title.name}`,
    body: note || 'Open your Inbox to see it.',
  };
}

const shareParams = z.object({ id: z.uuid() });

export const sharesApi = {
  send: defineEndpoint({
    method: 'POST',
    path: '/shares',
    summary: 'Send a title to a friend',
    body: z.object({
      username: usernameSchema,
      titleId: titleIdSchema,
      note: noteSchema.default(''),
      opId: z.uuid().optional().describe('With it, a repeat sends nothing more.'),
    }),
    status: 201,
    response: z.object({ id: z.string() }),
  }),
  inbox: defineEndpoint({
    method: 'GET',
    path: '/shares',
    summary: 'List the titles received, newest first',
    query: pageQuery,
    response: pageOf(shareSchema),
  }),
  unread: defineEndpoint({
    method: 'GET',
    path: '/shares/unread',
    summary: 'Count unread shares, and give the newest few',
    response: z.object({ count: z.number(), newest: z.array(shareSchema) }),
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/shares/read',
    summary: 'Mark received shares as read',
    body: z.object({ ids: z.array(z.uuid()).min(1).max(MAX_PAGE_SIZE) }),
    response: okSchema,
  }),
  remove: defineEndpoint({
    method: 'DELETE',
    path: '/shares/:id',
    summary: 'Remove a share from the Inbox',
    params: shareParams,
    response: okSchema,
  }),
  report: defineEndpoint({
    method: 'POST',
    path: '/shares/:id/report',
    summary: "Report a share's note to the operator",
    params: shareParams,
    body: reportSchema,
    response: okSchema,
  }),
};
