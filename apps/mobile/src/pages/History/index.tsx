import type { MarkState, TitleSummary } from '@twinpicks/core';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  MarkSheet,
  RatingBadge,
  RowList,
  Screen,
  TitleRow,
} from '@/components';
import { SyncButton } from '@/components/sync';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { latestFirst, useLibrary, useLibrarySource } from '@/hooks/useLibrary';
import { markedTitles } from '@/store/library';
import { useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { MEDIA_WORDS, stateLabel, timeAgo } from '@/utils/wording';

const FILTERS = [null, 'watched', 'watchlist', 'skipped'] as const;

export function HistoryPage(): ReactElement {
  const navigation = useAppNavigation();
  const mediaType = useMediaType();
  const library = useLibrary();
  const [filter, setFilter] = useState<MarkState | null>(null);
  const [editedTitle, setEditedTitle] = useState<TitleSummary | null>(null);
  const swiped = useMemo(
    () =>
      markedTitles(
        library,
        ({ source, state }, title) =>
          source === 'swipe' &&
          title.mediaType === mediaType &&
          (filter ? state === filter : state !== null),
      ).sort(latestFirst),
    [library, mediaType, filter],
  );

  return (
    <Screen
      layout="fill"
      title="Swipe history"
      actions={<SyncButton />}
      header={
        <View style={tw`pb-sm`}>
          <ChipRow label="Show">
            {FILTERS.map(state => (
              <Chip
                key={state}
                label={state ? stateLabel(state, mediaType) : 'All'}
                isSelected={state === filter}
                onPress={() => setFilter(state)}
              />
            ))}
          </ChipRow>
        </View>
      }
    >
      <RowList
        key={filter}
        source={useLibrarySource(swiped)}
        keyOf={({ title }) => title.id}
        renderItem={({ title, mark: { state, stateAt, rating } }) => (
          <TitleRow
            title={title}
            subtitle={[state && stateLabel(state, mediaType), stateAt && timeAgo(stateAt)].join(
              ' · ',
            )}
            trailing={
              <>
                {rating !== null && <RatingBadge rating={rating} />}
                <IconButton
                  icon="create-outline"
                  tone="soft"
                  label={`Change the mark on ${title.name}`}
                  onPress={() => setEditedTitle(title)}
                />
              </>
            }
          />
        )}
        empty={
          <EmptyState
            icon="time-outline"
            title="No swipes here yet"
            message={`The ${MEDIA_WORDS[mediaType].many} you swipe are kept here, so you can change your mind.`}
            action={{ label: 'Start swiping', onPress: () => navigation.popTo('Swipe') }}
          />
        }
      />
      {editedTitle && <MarkSheet title={editedTitle} onClose={() => setEditedTitle(null)} />}
    </Screen>
  );
}
