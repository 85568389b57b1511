import { useState, type ReactElement } from 'react';
import { IconButton, Screen } from '@/components';
import { SyncButton } from '@/components/sync';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { DEFAULT_FEED } from '@/store/deck';
import { useMediaType } from '@/store/mediaType';
import { MEDIA_WORDS } from '@/utils/wording';
import { DeckArea } from './DeckArea';
import { FeedChips } from './FeedChips';
import { useDeck } from './useDeck';

export function SwipePage(): ReactElement {
  const navigation = useAppNavigation();
  const { feed: linkedFeed = DEFAULT_FEED } = useRouteParams<'Swipe'>() ?? {};
  const mediaType = useMediaType();
  // Genres and decades differ between media types, so a choice holds only for the one it was made in.
  const [choice, setChoice] = useState<{ mediaType: string; feed: string }>();
  const feed = !choice ? linkedFeed : choice.mediaType === mediaType ? choice.feed : DEFAULT_FEED;
  const view = useDeck(mediaType, feed);

  return (
    <Screen
      layout="fill"
      title={`Swipe ${MEDIA_WORDS[mediaType].many}`}
      actions={
        <>
          <SyncButton />
          <IconButton
            icon="time-outline"
            label="History"
            onPress={() => navigation.push('History')}
          />
        </>
      }
      header={
        <FeedChips
          mediaType={mediaType}
          chosenKey={feed}
          onChoose={key => setChoice({ mediaType, feed: key })}
        />
      }
    >
      <DeckArea key={mediaType} mediaType={mediaType} {...view} />
    </Screen>
  );
}
