import { setTimeout as sleep } from 'node:timers/promises';
import type { UserRow } from '../accounts/tables';
import type { Services } from '../services';

const LONGEST_WAIT_MS = 1000;

/** Call after the commit. A sender that throws or hangs never fails the caller's request. */
export async function notify(
  { push, log }: Services,
  user: Pick<UserRow, 'id' | 'notificationsEnabled'>,
  title: string,
  body: string,
): Promise<void> {
  if (!user.notificationsEnabled) return;
  const send = async (): Promise<void> => push.send(user.id, title, body);
  await Promise.race([
    send().catch((err: unknown) => log.warn({ err }, 'push was not sent')),
    sleep(LONGEST_WAIT_MS, undefined, { ref: false }),
  ]);
}
