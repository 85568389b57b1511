import type { User } from '@twinpicks/core';
import { useState } from 'react';
import { useSessionStore } from '@/store/session';

/** The signed-in user, for screens behind sign-in. */
export function useUser(): User {
  const current = useSessionStore(state => state.session?.user);
  // A screen may render once more between the end of its session and its own removal.
  const [first] = useState(current);
  const user = current ?? first;
  if (!user) throw new Error('useUser needs a session.');
  return user;
}
