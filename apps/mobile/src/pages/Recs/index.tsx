import { MARKS_FOR_RECS, recsApi, type Mood } from '@twinpicks/core';
import sum from 'lodash/sum';
import { useState, type ReactElement } from 'react';
import { EmptyState, MediaTypeControl, OfflineState, PinnedAction, Screen } from '@/components';
import { PickSkeletons } from '@/components/picks/PickList';
import { PickResults } from '@/components/picks/PickResults';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsk } from '@/hooks/useAsk';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLibraryStatus, useMarkCounts } from '@/hooks/useLibrary';
import { useMediaType } from '@/store/mediaType';
import { countOf } from '@/utils/wording';
import { MoodQuestions } from './MoodQuestions';

export function RecsPage(): ReactElement {
  const navigation = useAppNavigation();
  const mediaType = useMediaType();
  const isOnline = useIsOnline();
  const status = useLibraryStatus();
  const missing = MARKS_FOR_RECS - sum(Object.values(useMarkCounts()));
  const [answers, setAnswers] = useState<Mood>({});
  const picks = useAsk(recsApi.quick);
  const ask = (): void => picks.mutate({ body: { mediaType, answers } });

  if (!picks.isIdle) {
    return (
      <PickResults
        title="Your picks"
        items={picks.data?.items}
        error={picks.error}
        onRetry={ask}
        onChange={picks.reset}
        changeLabel="Change mood"
      />
    );
  }
  if (!isOnline || status === 'loading') {
    return (
      <Screen title="Recs">{isOnline ? <PickSkeletons /> : <OfflineState feature="Recs" />}</Screen>
    );
  }
  if (status === 'ready' && missing > 0) {
    return (
      <Screen
        title="Recs"
        footer={<PinnedAction label="Start swiping" onPress={() => navigation.navigate('Swipe')} />}
      >
        <EmptyState
          icon="albums-outline"
          title="Swipe a few more first"
          message={`Mark ${countOf(missing, 'more title')}, and your picks will have a taste to go by.`}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Recs" footer={<PinnedAction label="Get five picks" onPress={ask} />}>
      <MediaTypeControl />
      <MoodQuestions mediaType={mediaType} mood={answers} onChange={setAnswers} />
    </Screen>
  );
}
