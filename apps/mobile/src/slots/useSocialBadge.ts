import { useRequestCount } from '@/hooks/useFriends';
import { useUnreadShares } from '@/hooks/useShares';

/** The count on the Social tab. */
export function useSocialBadge(): number {
  return useRequestCount() + useUnreadShares();
}
