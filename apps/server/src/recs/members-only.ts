import type { UserRow } from '../accounts/tables';
import { isMember } from '../accounts/users';
import type { Clock } from '../clock';
import { HttpError } from '../http/errors';

export function requireMember(user: UserRow, clock: Clock): void {
  if (!isMember(user, clock)) throw new HttpError(403, 'members_only', 'This is for members.');
}
