import type { Title } from '@twinpicks/core';
import uniqBy from 'lodash/uniqBy';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { SkeletonBlock, SkeletonGroup } from '@/components';
import { POSTER_RATIO, SPACE } from '@/constants';
import { SHOWN_CARDS, type TrailState, type Verdict } from '@/store/deck';
import { tw } from '@/styles';
import { CAPTION_HEIGHT, SwipeCard } from './SwipeCard';
import { STACK_STEP } from './useCardMotion';

/** On a short screen the poster is cropped, but to no wider a shape than this. */
const WIDEST_POSTER = 0.95;
const PEEK = STACK_STEP * (SHOWN_CARDS - 1);

function cardSizeIn(room: LayoutRectangle): { width: number; height: number } {
  const posterRoom = Math.max(room.height - PEEK - CAPTION_HEIGHT, CAPTION_HEIGHT);
  const width = Math.floor(Math.min(room.width - SPACE.md * 2, posterRoom * WIDEST_POSTER));
  return { width, height: Math.floor(Math.min(posterRoom, width / POSTER_RATIO)) + CAPTION_HEIGHT };
}

interface Props extends Pick<TrailState, 'flying' | 'undone'> {
  cards: Title[];
  isLoading: boolean;
  onSwipe: (verdict: Verdict, titleId: string) => void;
  onOpen: (title: Title) => void;
}

export function CardStack({ cards, flying, undone, isLoading, ...handlers }: Props): ReactElement {
  const [size, setSize] = useState<{ width: number; height: number }>();
  const lift = useSharedValue(0);
  const topId = cards[0]?.id;
  useLayoutEffect(() => lift.set(0), [lift, topId]);

  const waiting = cards.slice(0, SHOWN_CARDS).map((title, depth) => ({ title, depth }));
  const leaving = flying.map(({ title, verdict }) => ({ title, depth: 0, exit: verdict }));
  // Deepest first, so that a card keeps its place in the tree from its arrival to its exit.
  const layers = uniqBy([...leaving.reverse(), ...waiting], layer => layer.title.id).reverse();

  return (
    <View
      testID="card-stack"
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser reports no size while another page covers this one.
        if (layout.width) setSize(cardSizeIn(layout));
      }}
      style={[tw`flex-1 items-center justify-center`, { paddingBottom: PEEK }]}
    >
      {size && (
        <View style={size}>
          {isLoading && (
            <SkeletonGroup>
              <SkeletonBlock style={[tw`rounded-sheet`, size]} />
            </SkeletonGroup>
          )}
          {layers.map(layer => (
            <SwipeCard
              key={layer.title.id}
              {...layer}
              {...size}
              {...handlers}
              entry={undone?.title.id === layer.title.id ? undone : undefined}
              lift={lift}
            />
          ))}
        </View>
      )}
    </View>
  );
}
