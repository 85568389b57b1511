import type { MediaType, Title } from '@twinpicks/core';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLibrary } from '@/hooks/useLibrary';
import { useUser } from '@/hooks/useUser';
import { Deck, feedSource, friendSource, upcomingCards } from '@/store/deck';
import { useLibraryStore } from '@/store/library';

export interface DeckView {
  deck: Deck;
  cards: Title[];
  isLastPage: boolean;
  error: unknown;
}

export function useDeck(mediaType: MediaType, feed: string, friend: string | undefined): DeckView {
  const userId = useUser().id;
  const deck = useMemo(
    () => new Deck(friend ? friendSource(friend, mediaType) : feedSource(userId, mediaType, feed)),
    [userId, mediaType, feed, friend],
  );
  const state = useStore(deck.store);
  const cards = upcomingCards(state, useLibrary());
  const isLibraryLoaded = useLibraryStore(library => library.isLoaded);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isLibraryLoaded) void deck.open();
  }, [deck, isLibraryLoaded]);
  useEffect(() => {
    if (isOnline) deck.refillIfLow();
  }, [deck, isOnline, cards.length]);

  return { deck, cards, isLastPage: state.isLastPage, error: state.error };
}
