import { z } from 'zod';
import { timeSchema } from '../api';

export const REGIONS = ['UK', 'US'] as const;
export const regionSchema = z.enum(REGIONS);
export type Region = z.infer<typeof regionSchema>;

const EVERYWHERE = ['Netflix', 'Prime Video', 'Disney+', 'Apple TV', 'Paramount+', 'MUBI'];

/** The services that the app offers to tick. */
export const STREAMING_SERVICES: Record<Region, readonly string[]> = {
  UK: [...EVERYWHERE, 'NOW', 'BBC iPlayer', 'ITVX', 'Channel 4', 'BFI Player', 'Crunchyroll'],
  US: [...EVERYWHERE, 'HBO Max', 'Hulu', 'Peacock', 'Criterion Channel', 'Tubi', 'Crunchyroll'],
};

export const usernameSchema = z
  .string()
  .trim()
  .regex(/^[\w.-]*$/, 'Use only letters, digits, dots, hyphens and underscores.')
  .regex(/^(?![.-])/, 'Start with a letter, a digit or an underscore.')
  .min(3, 'Use 3 to 20 characters.')
  .max(20, 'Use 3 to 20 characters.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address, like name@example.com.'));

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const profileEditSchema = z
  .object({
    username: usernameSchema,
    region: regionSchema,
    services: z.array(z.string().trim().min(1).max(40)).max(50),
    timeZone: z.string().max(64).refine(isTimeZone, 'Use a zone name, like Europe/London.'),
    notificationsEnabled: z.boolean(),
    pushToken: z.string().min(1).max(4096).nullable(),
  })
  .partial();
export type ProfileEdit = z.infer<typeof profileEditSchema>;

/** The signed-in user's view of their own account. `username` and `region` are null until set. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  username: z.string().nullable(),
  region: regionSchema.nullable(),
  services: z.array(z.string()),
  timeZone: z.string(),
  notificationsEnabled: z.boolean(),
  isMember: z.boolean(),
  memberUntil: timeSchema.nullable(),
  isSample: z.boolean(),
  hasMarks: z.boolean(),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;
