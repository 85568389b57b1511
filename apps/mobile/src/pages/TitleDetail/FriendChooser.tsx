import { useState, type ReactElement } from 'react';
import { AppText, Avatar, ListRow, Panel, SearchField } from '@/components';
import { countOf } from '@/utils/wording';

/** More friends than this are searched for. */
export const FEW_FRIENDS = 6;
/** A sheet draws every row that it holds. */
const MOST_ROWS = 50;

interface Props {
  usernames: string[];
  chosen: string | undefined;
  onChoose: (username: string | undefined) => void;
}

/** Once a friend is chosen the others fold away, to make room for the note. */
export function FriendChooser({ usernames, chosen, onChoose }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const found = chosen ? [chosen] : usernames.filter(name => name.toLowerCase().includes(wanted));
  return (
    <>
      {!chosen && usernames.length > FEW_FRIENDS && (
        <SearchField
          label={`Search your ${countOf(usernames.length, 'friend')}`}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.length > 0 && (
        <Panel isFlush role="radiogroup" aria-label="Send to">
          {found.slice(0, MOST_ROWS).map(name => (
            <ListRow
              key={name}
              title={name}
              subtitle={chosen && usernames.length > 1 ? 'Tap to choose someone else' : undefined}
              leading={<Avatar name={name} size={36} />}
              isSelected={name === chosen}
              onPress={() => onChoose(chosen ? undefined : name)}
            />
          ))}
        </Panel>
      )}
      {(found.length === 0 || found.length > MOST_ROWS) && (
        <AppText role="status" variant="small" tone="soft">
          {found.length
            ? `Search to find the other ${countOf(found.length - MOST_ROWS, 'friend')}.`
            : 'No friend by that name.'}
        </AppText>
      )}
    </>
  );
}
