import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, MediaTypeControl, Screen } from '@/components';
import { SyncButton } from '@/components/sync';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { DEFAULT_FEED } from '@/store/deck';
import { useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { MEDIA_WORDS } from '@/utils/wording';
import { DeckArea } from './DeckArea';
import { FeedChips } from './FeedChips';
import { useDeck } from './useDeck';

export function SwipePage(): ReactElement {
  const navigation = useAppNavigation();
  const { friend, feed: linkedFeed = DEFAULT_FEED } = useRouteParams<'Swipe'>() ?? {};
  const mediaType = useMediaType();
  // Genres and decades differ between media types, so a choice holds only for the one it was made in.
  const [choice, setChoice] = useState<{ mediaType: string; feed: string }>();
  const feed = !choice ? linkedFeed : choice.mediaType === mediaType ? choice.feed : DEFAULT_FEED;
  const view = useDeck(mediaType, feed, friend);

  return (
    <Screen
      layout="fill"
      title={friend ? `${friend}'s picks` : `Swipe ${MEDIA_WORDS[mediaType].many}`}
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
        friend ? (
          <View style={tw`px-md pb-sm`}>
            <MediaTypeControl />
          </View>
        ) : (
          <FeedChips
            mediaType={mediaType}
            chosenKey={feed}
            onChoose={key => setChoice({ mediaType, feed: key })}
          />
        )
      }
    >
      <DeckArea key={mediaType} mediaType={mediaType} {...view} />
    </Screen>
  );
}
