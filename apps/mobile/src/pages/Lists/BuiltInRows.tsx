import type { ReactElement } from 'react';
import { ListRow, Panel, STATE_ICONS } from '@/components';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibraryStatus, useMarkCounts } from '@/hooks/useLibrary';
import { builtInLists } from '@/hooks/useLists';
import { useMediaType } from '@/store/mediaType';
import { countOf, MEDIA_WORDS, stateLabel } from '@/utils/wording';

export function BuiltInRows(): ReactElement {
  const navigation = useAppNavigation();
  const mediaType = useMediaType();
  const counts = useMarkCounts(mediaType);
  const isCounted = useLibraryStatus() === 'ready';
  const { one, many } = MEDIA_WORDS[mediaType];
  const lists = [
    ...builtInLists(mediaType),
    { id: 'watched' as const, name: stateLabel('watched', mediaType) },
  ];
  return (
    <Panel isFlush>
      {lists.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={STATE_ICONS[id]}
          title={name}
          subtitle={isCounted ? countOf(counts[id], one, many) : undefined}
          hasChevron
          onPress={() =>
            id === 'watched'
              ? navigation.navigate('Watched')
              : navigation.navigate('List', { listId: id })
          }
        />
      ))}
    </Panel>
  );
}
