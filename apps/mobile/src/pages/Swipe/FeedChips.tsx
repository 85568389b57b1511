import { feedsApi, type Feed, type MediaType } from '@twinpicks/core';
import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Chip,
  ChipRow,
  IconButton,
  MediaTypeControl,
  RetryBanner,
  SectionHeading,
  Sheet,
  SkeletonBlock,
  SkeletonGroup,
} from '@/components';
import { useApiQuery } from '@/hooks/api';
import { tw } from '@/styles';

const FEEDS_IN_ROW = 7;
const SECTIONS: [Feed['kind'], string][] = [
  ['genre', 'Genres'],
  ['decade', 'Decades'],
];

interface Props {
  mediaType: MediaType;
  chosenKey: string;
  onChoose: (key: string) => void;
}

export function FeedChips({ mediaType, chosenKey, onChoose }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [fromSheet, setFromSheet] = useState(chosenKey);
  const { data, error, isLoading, refetch } = useApiQuery(
    feedsApi.list,
    { query: { type: mediaType } },
    { persist: true, ignoresLibrary: true },
  );
  const feeds = data?.items ?? [];
  // A feed chosen in the sheet leads the row, where it is sure to be in view.
  const row = uniq([
    ...feeds.filter(({ key }) => key === fromSheet),
    ...feeds.slice(0, FEEDS_IN_ROW),
  ]);
  const chipOf = (feed: Feed, onPress = onChoose): ReactElement => (
    <Chip
      key={feed.key}
      label={feed.label}
      isSelected={feed.key === chosenKey}
      onPress={() => onPress(feed.key)}
    />
  );
  const chooseInSheet = (key: string): void => {
    setIsOpen(false);
    setFromSheet(key);
    onChoose(key);
  };

  return (
    <View style={tw`flex-row items-center pb-sm pr-sm`}>
      <View style={tw`flex-1`}>
        {isLoading ? (
          <SkeletonGroup style={tw`flex-row gap-sm px-md`}>
            {[0, 1, 2].map(key => (
              <SkeletonBlock key={key} style={tw`h-9 w-20 rounded-full`} />
            ))}
          </SkeletonGroup>
        ) : (
          <ChipRow key={fromSheet} label="Feed">
            {row.map(feed => chipOf(feed))}
          </ChipRow>
        )}
      </View>
      <IconButton icon="options-outline" label="More feeds" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Feeds" isTall>
        <MediaTypeControl />
        {!data && <RetryBanner error={error} onRetry={refetch} />}
        {SECTIONS.map(([kind, name]) => {
          const ofKind = feeds.filter(feed => feed.kind === kind);
          return ofKind.length ? (
            <View key={kind} style={tw`gap-xs`}>
              <SectionHeading title={name} />
              <ChipRow wraps label={name}>
                {ofKind.map(feed => chipOf(feed, chooseInSheet))}
              </ChipRow>
            </View>
          ) : null;
        })}
      </Sheet>
    </View>
  );
}
