import type { Title, TitleSummary } from '@twinpicks/core';
import without from 'lodash/without';
import { createStore } from 'zustand';
import { MOTION_MS } from '@/constants';
import type { MarkFields, MarkReceipt } from '@/store/library';
import type { Deck } from './Deck';

const UNDO_DEPTH = 50;

export type Verdict = 'watched' | 'watchlist' | 'skipped';

export interface Swipe {
  title: Title;
  verdict: Verdict;
  /** The swipe's own edit, then those of its rating. Null where one was not stored. */
  receipts: Promise<MarkReceipt | null>[];
}

export interface TrailState {
  /** What undo can take back, the last swipe first. */
  swipes: Swipe[];
  /** Still on their way off the screen, the last swipe first. */
  flying: Swipe[];
  /** The last swipe undone, whose card comes back from where it went. */
  undone: Swipe | null;
}

interface MarkActions {
  mark(title: TitleSummary, fields: MarkFields): Promise<MarkReceipt | null>;
  undo(receipt: MarkReceipt): Promise<boolean>;
}

/**
 * The swipes of one visit, across feeds. Each call takes effect at once and not on the next
 * render, so however fast they come, no card is swiped twice or passed over.
 */
export class SwipeTrail {
  readonly store = createStore<TrailState>(() => ({ swipes: [], flying: [], undone: null }));
  private readonly actions: MarkActions;

  constructor(actions: MarkActions) {
    this.actions = actions;
  }

  /** Swipes the top card, or the one that a finger was on. Returns the card, if there was one. */
  swipe(deck: Deck, verdict: Verdict, titleId?: string): Title | undefined {
    const title = deck.upcoming().find(card => !titleId || card.id === titleId);
    if (!title) return undefined;
    const stored = deck.hold(title, this.actions.mark(title, { state: verdict, source: 'swipe' }));
    const swipe: Swipe = { title, verdict, receipts: [stored] };
    this.store.setState(({ swipes, flying }) => ({
      swipes: [swipe, ...swipes].slice(0, UNDO_DEPTH),
      flying: [swipe, ...flying],
      undone: null,
    }));
    setTimeout(() => this.land(swipe), MOTION_MS.normal);
    void stored.then(receipt => receipt ?? this.withdraw(swipe));
    return title;
  }

  rateLast(rating: number): void {
    const [last] = this.store.getState().swipes;
    if (last?.verdict !== 'watched') return;
    last.receipts.push(this.actions.mark(last.title, { rating, source: 'swipe' }));
  }

  async undoLast(deck: Deck): Promise<void> {
    const [last] = this.store.getState().swipes;
    if (!last) return;
    const returned = deck.putBack(last.title, this.takeBack(last));
    this.withdraw(last);
    await returned;
  }

  private async takeBack(swipe: Swipe): Promise<void> {
    for (const receipt of (await Promise.all(swipe.receipts)).reverse()) {
      if (!receipt || (await this.actions.undo(receipt))) continue;
      this.store.setState(({ swipes }) => ({ swipes: [swipe, ...swipes], undone: null }));
      return;
    }
  }

  private land(swipe: Swipe): void {
    this.store.setState(({ flying }) => ({ flying: without(flying, swipe) }));
  }

  private withdraw(undone: Swipe): void {
    this.land(undone);
    this.store.setState(({ swipes }) => ({ swipes: without(swipes, undone), undone }));
  }
}
