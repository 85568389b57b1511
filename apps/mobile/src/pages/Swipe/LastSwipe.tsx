import type { MediaType } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, AppIcon, IconButton } from '@/components';
import { useMark } from '@/hooks/useLibrary';
import type { Swipe } from '@/store/deck';
import { tw } from '@/styles';
import { MEDIA_WORDS } from '@/utils/wording';
import { verdictReport } from './verdicts';

// Ten targets do not fit a thumb across a phone: five give the rating, and two more adjust it.
const STAR_RATINGS = [2, 4, 6, 8, 10];
const ONE_LINE = { variant: 'small', numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

interface Props {
  swipe: Swipe | undefined;
  mediaType: MediaType;
  onRate: (rating: number) => void;
}

/** Always the same height, so that the deck never moves under a finger. */
export function LastSwipe({ swipe, mediaType, onRate }: Props): ReactElement {
  return (
    <View style={tw`h-19 items-center justify-center px-md`}>
      {swipe ? (
        <Report swipe={swipe} onRate={onRate} />
      ) : (
        <AppText variant="small" tone="soft" isCentred maxFontSizeMultiplier={1.3}>
          {`Right if ${MEDIA_WORDS[mediaType].done}, up to save, left to skip`}
        </AppText>
      )}
    </View>
  );
}

function Report({
  swipe: { title, verdict },
  onRate,
}: Omit<Props, 'mediaType'> & { swipe: Swipe }): ReactElement {
  const mark = useMark(title.id);
  const canRate = verdict === 'watched';
  return (
    <>
      <View role="status" style={tw`max-w-full flex-row gap-xs`}>
        <AppText {...ONE_LINE} tone="soft" style={tw`shrink-0`}>
          {verdictReport(verdict, title.mediaType)}:
        </AppText>
        <AppText {...ONE_LINE} isBold style={tw`shrink`}>
          {title.name}
        </AppText>
      </View>
      {canRate && <QuickRating rating={mark?.rating ?? null} onRate={onRate} />}
    </>
  );
}

function QuickRating({
  rating,
  onRate,
}: Pick<Props, 'onRate'> & { rating: number | null }): ReactElement {
  if (rating === null) {
    return (
      <View role="group" aria-label="Rating" style={tw`flex-row items-center`}>
        <AppText {...ONE_LINE} tone="soft" style={tw`pr-xs`}>
          Rate it?
        </AppText>
        {STAR_RATINGS.map(value => (
          <IconButton
            key={value}
            icon="star-outline"
            tone="gold"
            label={`Rate ${value} out of 10`}
            onPress={() => onRate(value)}
          />
        ))}
      </View>
    );
  }
  return (
    <View role="group" aria-label="Rating" style={tw`flex-row items-center gap-xs`}>
      <IconButton
        isFilled
        icon="remove"
        label="Lower the rating"
        isDisabled={rating <= 1}
        onPress={() => onRate(rating - 1)}
      />
      <View style={tw`min-w-20 flex-row items-center justify-center gap-xs`}>
        <AppIcon name="star" tone="gold" size={16} />
        <AppText tone="gold" isBold aria-live="polite" maxFontSizeMultiplier={1.3}>
          {`${rating}/10`}
        </AppText>
      </View>
      <IconButton
        isFilled
        icon="add"
        label="Raise the rating"
        isDisabled={rating >= 10}
        onPress={() => onRate(rating + 1)}
      />
    </View>
  );
}
