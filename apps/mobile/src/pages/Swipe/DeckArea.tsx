import type { MediaType } from '@twinpicks/core';
import { useCallback, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, ErrorState } from '@/components';
import { SPACE } from '@/constants';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomClearance } from '@/hooks/useLayout';
import { useMarkActions } from '@/hooks/useMarkActions';
import { useOpenTitle } from '@/hooks/useOpenTitle';
import { SwipeTrail, type Verdict } from '@/store/deck';
import { tw } from '@/styles';
import { nameAndYear } from '@/utils/wording';
import { CardStack } from './card/CardStack';
import { thudOnSwipe } from './haptics';
import { LastSwipe } from './LastSwipe';
import { SwipeButtons } from './SwipeButtons';
import type { DeckView } from './useDeck';
import { useSwipeKeys } from './useSwipeKeys';
import { verdictReport } from './verdicts';

export function DeckArea(props: DeckView & { mediaType: MediaType }): ReactElement {
  const { deck, cards, isLastPage, error, mediaType } = props;
  const navigation = useAppNavigation();
  const actions = useMarkActions();
  const [trail] = useState(() => new SwipeTrail(actions));
  const { swipes, flying, undone } = useStore(trail.store);
  const openTitle = useOpenTitle();
  // The first one serves for good; a new one each render would rebuild a gesture under way.
  const [onOpen] = useState(() => openTitle);

  const onSwipe = useCallback(
    (verdict: Verdict, titleId?: string) => {
      const title = trail.swipe(deck, verdict, titleId);
      if (!title) return;
      thudOnSwipe();
      const [next] = deck.upcoming();
      const report = `${title.name}: ${verdictReport(verdict, title.mediaType)}.`;
      AccessibilityInfo.announceForAccessibility(
        next ? `${report} Next, ${nameAndYear(next)}.` : report,
      );
    },
    [trail, deck],
  );
  const onUndo = useCallback(() => void trail.undoLast(deck), [trail, deck]);
  useSwipeKeys({ onSwipe, onUndo });

  const [top] = cards;
  const isBare = !top && !flying.length;
  return (
    <View style={[tw`flex-1`, { paddingBottom: useBottomClearance() + SPACE.sm }]}>
      {isBare && (isLastPage || error) ? (
        <ScrollView contentContainerStyle={tw`grow`}>
          {isLastPage ? (
            <EmptyState
              icon="checkmark-done"
              title="You're through this feed"
              message="Search for something in particular, or try another feed."
              action={{
                label: 'Go to Search',
                kind: 'primary',
                onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
              }}
            />
          ) : (
            <ErrorState error={error} onRetry={() => deck.refill()} />
          )}
        </ScrollView>
      ) : (
        <CardStack {...{ cards, flying, undone, onSwipe, onOpen }} isLoading={isBare} />
      )}
      <LastSwipe swipe={swipes[0]} mediaType={mediaType} onRate={to => trail.rateLast(to)} />
      <SwipeButtons
        {...{ mediaType, onSwipe, onUndo }}
        hasCard={Boolean(top)}
        canUndo={swipes.length > 0}
        onOpen={() => top && onOpen(top)}
      />
    </View>
  );
}
