import type { Title } from '@twinpicks/core';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText, Poster } from '@/components';
import type { Verdict } from '@/store/deck';
import { tw } from '@/styles';
import { nameAndYear } from '@/utils/wording';
import { verdictCommand, VERDICTS } from '../verdicts';
import { Stamp } from './Stamp';
import { useCardMotion, type CardMotionOptions } from './useCardMotion';

export const CAPTION_HEIGHT = 72;
const SHOWN_GENRES = 3;

interface Props extends Omit<CardMotionOptions, 'onSwipe' | 'onTap'> {
  title: Title;
  width: number;
  onSwipe: (verdict: Verdict, titleId: string) => void;
  onOpen: (title: Title) => void;
}

export const SwipeCard = memo(function SwipeCard(props: Props): ReactElement {
  const { title, width, height, depth, exit, onSwipe, onOpen } = props;
  const swipe = useCallback((verdict: Verdict) => onSwipe(verdict, title.id), [onSwipe, title]);
  const open = useCallback(() => onOpen(title), [onOpen, title]);
  const { gesture, offset, style } = useCardMotion({ ...props, onSwipe: swipe, onTap: open });
  // Taller with large text.
  const [captionHeight, setCaptionHeight] = useState(CAPTION_HEIGHT);

  const isTop = depth === 0 && !exit;
  const genres = title.genres.slice(0, SHOWN_GENRES).join(', ');
  const onAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const verdict = VERDICTS.find(name => name === nativeEvent.actionName);
    if (verdict) swipe(verdict);
    else open();
  };

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={isTop ? 'top-card' : undefined}
        accessible={isTop}
        aria-hidden={!isTop}
        role="img"
        aria-label={[nameAndYear(title), genres].filter(Boolean).join(', ')}
        accessibilityHint="Opens its details. Its actions mark it."
        accessibilityActions={[
          { name: 'activate', label: 'Show details' },
          ...VERDICTS.map(name => ({ name, label: verdictCommand(name, title.mediaType) })),
        ]}
        onAccessibilityAction={onAction}
        style={[
          tw`absolute overflow-hidden rounded-sheet bg-card`,
          { width, height },
          !isTop && styles.inert,
          style,
        ]}
      >
        <Poster title={title} width={width} height={height - captionHeight} radius={0} />
        <View
          onLayout={event => setCaptionHeight(Math.ceil(event.nativeEvent.layout.height))}
          style={[tw`justify-center gap-0.5 px-md py-sm`, { minHeight: CAPTION_HEIGHT }]}
        >
          <AppText variant="section" numberOfLines={2}>
            {title.name}
          </AppText>
          <AppText variant="small" tone="soft" numberOfLines={1}>
            {[title.year, genres].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {VERDICTS.map(verdict => (
          <Stamp key={verdict} verdict={verdict} mediaType={title.mediaType} offset={offset} />
        ))}
        <View style={[tw`absolute inset-0 rounded-sheet border border-control`, styles.inert]} />
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
