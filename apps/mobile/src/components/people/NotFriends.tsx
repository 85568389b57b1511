import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { EmptyState } from '../feedback/states';

/** In place of anything of a friend's, once the server no longer shows it. */
export function NotFriends({ username }: { username: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={`You and ${username} are not friends`}
      message="Only friends see each other's titles and Twin score."
      action={{
        label: 'Go to Social',
        onPress: () => navigation.popTo('Tabs', { screen: 'Social' }),
      }}
    />
  );
}
