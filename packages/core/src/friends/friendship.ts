export type FriendshipStatus = 'pending' | 'accepted' | 'declined';

/** All that is kept about one pair of people. */
export interface Friendship {
  requesterId: string;
  status: FriendshipStatus;
  /**
   * The request was taken back or the friendship ended. The record stays, so that asking again
   * neither wipes out a decline nor sends another push.
   */
  isWithdrawn: boolean;
}

export const RELATIONS = ['none', 'outgoing', 'incoming', 'friend'] as const;
export type Relation = (typeof RELATIONS)[number];

export type FriendAction = 'request' | 'cancel' | 'accept' | 'decline' | 'end';

/** How a pair looks to one of the two. A declined request still looks sent to its sender. */
export function relationSeenBy(viewerId: string, friendship: Friendship | null): Relation {
  if (!friendship || friendship.isWithdrawn) return 'none';
  if (friendship.status === 'accepted') return 'friend';
  if (friendship.requesterId === viewerId) return 'outgoing';
  return friendship.status === 'pending' ? 'incoming' : 'none';
}

/** The pair after one of them acts. An action that does not apply returns `current` itself. */
export function nextFriendship(
  current: Friendship | null,
  action: FriendAction,
  actorId: string,
): Friendship | null {
  const asked: Friendship = { requesterId: actorId, status: 'pending', isWithdrawn: false };
  if (!current) return action === 'request' ? asked : null;

  const isOwn = current.requesterId === actorId;
  if (current.isWithdrawn) {
    if (action !== 'request') return current;
    return isOwn ? { ...current, isWithdrawn: false } : asked;
  }
  if (current.status === 'accepted') {
    return action === 'end' ? { ...current, status: 'pending', isWithdrawn: true } : current;
  }
  switch (action) {
    case 'request':
    case 'accept':
      return isOwn ? current : { ...current, status: 'accepted' };
    case 'decline':
      return isOwn || current.status === 'declined' ? current : { ...current, status: 'declined' };
    case 'cancel':
      return isOwn ? { ...current, isWithdrawn: true } : current;
    case 'end':
      return { ...current, isWithdrawn: true };
  }
}
