import type { TitleSummary } from '@twinpicks/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenTitle } from '@/hooks/useOpenTitle';
import { tw } from '@/styles';
import { formatRating, nameAndYear } from '@/utils/wording';
import { AppText } from '../basics/AppText';
import { RatingBadge } from '../basics/badges';
import { Tappable } from '../basics/Tappable';
import { Poster } from '../poster/Poster';

export interface CardContent {
  title: TitleSummary;
  rating?: number | null;
  /** After the year. */
  caption?: string;
  /** Over the poster's top left: a position, a small button. */
  corner?: ReactNode;
  /** Under the name, outside the tappable part, so it may hold buttons. */
  footer?: ReactNode;
  /** In place of opening the title. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function PosterCard(props: CardContent & { width: number }): ReactElement {
  const { title, width, rating, caption, corner, footer } = props;
  const openTitle = useOpenTitle();
  const open = (): void => (props.onPress ? props.onPress() : openTitle(title));
  const label = [nameAndYear(title), caption, rating != null && `rated ${formatRating(rating)}`];
  return (
    <View style={[tw`overflow-hidden rounded-card bg-card`, { width }]}>
      {/* The picture only repeats the button under it, so keyboards and screen readers pass it by. */}
      <Tappable aria-hidden accessible={false} tabIndex={-1} onPress={open}>
        <Poster title={title} width={width} radius={0} />
        {rating != null && (
          <View style={tw`absolute right-2 top-2 rounded-badge bg-scrim`}>
            <RatingBadge rating={rating} />
          </View>
        )}
      </Tappable>
      <Tappable
        aria-label={props.accessibilityLabel ?? label.filter(Boolean).join(', ')}
        onPress={open}
        style={tw`gap-0.5 p-sm`}
      >
        <AppText variant="small" isBold numberOfLines={1}>
          {title.name}
        </AppText>
        <AppText variant="caption" tone="soft" numberOfLines={1} style={tw`min-h-4`}>
          {[title.year, caption].filter(Boolean).join(' · ')}
        </AppText>
      </Tappable>
      {corner ? <View style={tw`absolute left-2 top-2`}>{corner}</View> : null}
      {footer ? <View style={tw`px-sm pb-sm`}>{footer}</View> : null}
    </View>
  );
}
