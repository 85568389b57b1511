import type { RelatedPerson, Relation } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRequestActions } from '@/hooks/useFriends';
import { Avatar } from '../basics/Avatar';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { ListRow } from '../layout/ListRow';
import { PersonMenu } from './PersonMenu';

export const SAMPLE_LABEL = 'Sample account';

const RELATION_LABELS: Record<Relation, string | undefined> = {
  none: undefined,
  incoming: 'Wants to be friends',
  outgoing: 'Request sent',
  friend: 'Friend',
};

const MAIN_ACTIONS = {
  none: { action: 'request', label: 'Add' },
  incoming: { action: 'accept', label: 'Accept' },
  outgoing: { action: 'cancel', label: 'Cancel' },
} as const;

/** A person with the next step of the friendship. A tap opens a friend, or else block and report. */
export function PersonRow({ username, isSample, relation }: RelatedPerson): ReactElement {
  const navigation = useAppNavigation();
  const { act, pending } = useRequestActions(username);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const main = relation === 'friend' ? null : MAIN_ACTIONS[relation];
  return (
    <>
      <ListRow
        title={username}
        subtitle={isSample ? SAMPLE_LABEL : RELATION_LABELS[relation]}
        leading={<Avatar name={username} />}
        hasChevron={!main}
        onPress={() => (main ? setIsMenuOpen(true) : navigation.navigate('Friend', { username }))}
        trailing={
          main && (
            <>
              <Button
                isSmall
                label={main.label}
                accessibilityLabel={`${main.label} ${username}`}
                isBusy={pending === main.action}
                isDisabled={pending !== undefined}
                onPress={() => act(main.action)}
              />
              {relation === 'incoming' && (
                <IconButton
                  icon="close"
                  tone="soft"
                  label={`Decline ${username}`}
                  isDisabled={pending !== undefined}
                  onPress={() => act('decline')}
                />
              )}
            </>
          )
        }
      />
      {isMenuOpen && (
        <PersonMenu username={username} isFriend={false} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
