import type { Title } from '@twinpicks/core';
import uniqBy from 'lodash/uniqBy';
import { createStore } from 'zustand';
import { currentLibrary, useLibraryStore, type Library } from '@/store/library';
import { REFILL_BELOW, type CardSource } from './cardSource';

/** The cards that can be seen, which a refill leaves in place. */
export const SHOWN_CARDS = 3;

export interface DeckState {
  cards: Title[];
  /** Off the deck while their edit is being stored. */
  heldIds: string[];
  /** The server has no cards beyond these. */
  isLastPage: boolean;
  error: unknown;
}

export function upcomingCards({ cards, heldIds }: DeckState, { marks }: Library): Title[] {
  return cards.filter(({ id }) => !marks.get(id)?.state && !heldIds.includes(id));
}

/**
 * The cards of one feed. A card leaves by being marked, here or anywhere else. Each refill reads
 * the feed from its start, so that it follows the swipes so far.
 */
export class Deck {
  readonly store = createStore<DeckState>(() => ({
    cards: [],
    heldIds: [],
    isLastPage: false,
    error: null,
  }));
  private readonly source: CardSource;
  /** The server may not have heard of the undo yet, so a refill must not drop these. */
  private readonly returnedIds = new Set<string>();
  private isFetching = false;

  constructor(source: CardSource) {
    this.source = source;
  }

  upcoming(): Title[] {
    return upcomingCards(this.store.getState(), currentLibrary());
  }

  async open(): Promise<void> {
    // Without the whole library, a kept card may be one that has since been marked.
    const kept = useLibraryStore.getState().isComplete ? await this.source.readKept() : [];
    this.store.setState(({ cards }) => ({ cards: uniqBy([...cards, ...kept], 'id') }));
    await this.refill();
  }

  refillIfLow(): void {
    const { isLastPage, cards, error } = this.store.getState();
    const isOpen = cards.length > 0 || error !== null;
    if (isOpen && !isLastPage && this.upcoming().length < REFILL_BELOW) void this.refill();
  }

  async refill(): Promise<void> {
    if (this.isFetching) return;
    this.isFetching = true;
    try {
      const { fresh, isLastPage } = await this.fetchUnmarked();
      const { cards, heldIds } = this.store.getState();
      const shown = this.upcoming().slice(0, SHOWN_CARDS);
      const staying = cards.filter(
        card => shown.includes(card) || heldIds.includes(card.id) || this.returnedIds.has(card.id),
      );
      this.store.setState({ cards: uniqBy([...staying, ...fresh], 'id'), isLastPage, error: null });
      this.keep();
    } catch (error) {
      this.store.setState({ error });
    } finally {
      this.isFetching = false;
    }
  }

  /** Keeps a card off the deck until `edit` ends. It then lies on top, unless it is marked. */
  async hold<Result>(title: Title, edit: Promise<Result>): Promise<Result> {
    this.store.setState(({ cards, heldIds }) => ({
      cards: uniqBy([title, ...cards], 'id'),
      heldIds: [...heldIds, title.id],
    }));
    try {
      return await edit;
    } finally {
      const heldIds = [...this.store.getState().heldIds];
      heldIds.splice(heldIds.indexOf(title.id), 1);
      this.store.setState({ heldIds });
    }
  }

  async putBack(title: Title, undo: Promise<unknown>): Promise<void> {
    this.returnedIds.add(title.id);
    await this.hold(title, undo);
    this.keep();
  }

  private keep(): void {
    this.source.keep(this.upcoming());
  }

  private async fetchUnmarked(): Promise<{ fresh: Title[]; isLastPage: boolean }> {
    let fresh: Title[] = [];
    let cursor: string | undefined;
    do {
      const page = await this.source.fetchPage(cursor);
      const state = { ...this.store.getState(), cards: [...fresh, ...page.items] };
      fresh = upcomingCards(state, currentLibrary());
      cursor = page.nextCursor ?? undefined;
    } while (cursor && fresh.length < REFILL_BELOW);
    return { fresh, isLastPage: !cursor };
  }
}
