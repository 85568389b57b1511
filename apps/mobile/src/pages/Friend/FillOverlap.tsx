import { MIN_SHARED_TITLES, type HubTwin, type MediaType } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { AppText, Button, Panel } from '@/components';
import { countOf, MEDIA_WORDS } from '@/utils/wording';

interface Props {
  username: string;
  hub: HubTwin;
  mediaType: MediaType;
  /** How many of their titles are left to swipe. */
  feedSize: number;
  onSwipe: () => void;
}

/** The quickest way to a score, or to a firmer one: swiping through the friend's own titles. */
export function FillOverlap({
  username,
  hub,
  mediaType,
  feedSize,
  onSwipe,
}: Props): ReactElement | null {
  const { one, many, done } = MEDIA_WORDS[mediaType];
  const missing = MIN_SHARED_TITLES - hub.shared;
  if (!feedSize && missing <= 0) return null;
  return (
    <Panel>
      <AppText role="heading" variant="section">
        {missing > 0
          ? `${countOf(missing, `more shared ${one}`)} to a score`
          : 'Sharpen this score'}
      </AppText>
      <AppText variant="small" tone="soft">
        {feedSize
          ? `${username} has ${done} ${countOf(feedSize, one)} that you have not marked. Swipe right on those you know.`
          : `There are no ${many} of theirs left to swipe. The score appears once you have both marked more.`}
      </AppText>
      {feedSize > 0 && (
        <Button isSmall icon="albums-outline" label={`Swipe their ${many}`} onPress={onSwipe} />
      )}
    </Panel>
  );
}
