import type { MediaType } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  ErrorState,
  MediaTypeControl,
  Screen,
  SkeletonBlock,
  SkeletonGroup,
} from '@/components';
import { SyncButton } from '@/components/sync';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibrarySource } from '@/hooks/useLibrary';
import { syncLibrary } from '@/store/library';
import { useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { MEDIA_WORDS } from '@/utils/wording';
import { Contenders } from './Contenders';
import { usePair } from './usePair';

export function RankPage(): ReactElement {
  const navigation = useAppNavigation();
  const mediaType = useMediaType();
  return (
    <Screen title="Rank" actions={<SyncButton />}>
      <MediaTypeControl />
      <Matchup key={mediaType} mediaType={mediaType} />
      <Button
        icon="podium-outline"
        label="Rankings"
        onPress={() => navigation.navigate('Rankings')}
      />
    </Screen>
  );
}

function Matchup({ mediaType }: { mediaType: MediaType }): ReactElement {
  const navigation = useAppNavigation();
  const { pair, winnerId, watchedCount, hasSkipped, pick, skip, forgetSkips } = usePair(mediaType);
  const { isLoading, error } = useLibrarySource([]);
  const { many, done } = MEDIA_WORDS[mediaType];
  const toSwipe = {
    label: 'Go to Swipe',
    kind: 'primary' as const,
    onPress: () => navigation.navigate('Swipe'),
  };

  if (pair) {
    return (
      <View style={tw`grow justify-center gap-md`}>
        <AppText role="heading" variant="heading" isCentred>
          Which did you like more?
        </AppText>
        <Contenders pair={pair} winnerId={winnerId} onPick={pick} />
        <Button kind="quiet" label="Can't choose" onPress={skip} />
      </View>
    );
  }
  if (error) return <ErrorState error={error} onRetry={syncLibrary} />;
  if (isLoading) {
    return (
      <SkeletonGroup style={tw`grow flex-row items-center gap-md`}>
        <SkeletonBlock style={tw`h-80 flex-1`} />
        <SkeletonBlock style={tw`h-80 flex-1`} />
      </SkeletonGroup>
    );
  }
  if (watchedCount < 2) {
    return (
      <EmptyState
        icon="git-compare-outline"
        title="Mark at least two titles to start ranking"
        message={`Matchups are between ${many} you have ${done}.`}
        action={toSwipe}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      title="No pairs left for now"
      message={`Every pair has come up lately. Mark more ${many} as ${done} for new matchups.`}
      action={toSwipe}
    >
      {hasSkipped && (
        <Button isSmall kind="quiet" label="Show skipped pairs" onPress={forgetSkips} />
      )}
    </EmptyState>
  );
}
