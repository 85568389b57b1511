import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Verdict } from '@/store/deck';
import type * as Phone from './useSwipeKeys';

const VERDICT_KEYS: Record<string, Verdict> = {
  ArrowRight: 'watched',
  ArrowUp: 'watchlist',
  ArrowLeft: 'skipped',
};

export const useSwipeKeys: typeof Phone.useSwipeKeys = ({ onSwipe, onUndo }) => {
  useFocusEffect(
    useCallback(() => {
      const onKey = (event: KeyboardEvent): void => {
        const verdict = VERDICT_KEYS[event.key];
        if (!verdict && event.key !== 'ArrowDown') return;
        // A held key would mark dozens of titles unseen, and with a modifier it is the browser's.
        if (event.repeat || event.altKey || event.ctrlKey || event.metaKey) return;
        if (document.querySelector('[aria-modal="true"]')) return;
        event.preventDefault();
        if (verdict) onSwipe(verdict);
        else onUndo();
      };
      window.addEventListener('keydown', onKey);
      return () => window.removeEventListener('keydown', onKey);
    }, [onSwipe, onUndo]),
  );
};
