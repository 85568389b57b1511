import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** Names the act: "Delete list". */
  confirmLabel: string;
  cancelLabel?: string;
}

export interface Notice {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface OverlayState {
  hosts: string[];
  question: (Question & { resolve: (isConfirmed: boolean) => void }) | null;
  notice: Notice | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  hosts: [],
  question: null,
  notice: null,
}));

export function registerOverlayHost(id: string): () => void {
  useOverlayStore.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () =>
    useOverlayStore.setState(({ hosts }) => ({ hosts: hosts.filter(host => host !== id) }));
}

/** Asks in a dialog. Dismissing it, or asking something else, answers no. */
export function confirm(question: Question): Promise<boolean> {
  answerQuestion(false);
  return new Promise(resolve => useOverlayStore.setState({ question: { ...question, resolve } }));
}

/** Asks before what was typed or chosen is thrown away. `what` ends "Discard …?" */
export function confirmDiscard(what: string): Promise<boolean> {
  return confirm({
    title: `Discard ${what}?`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
}

export function answerQuestion(isConfirmed: boolean): void {
  useOverlayStore.getState().question?.resolve(isConfirmed);
  useOverlayStore.setState({ question: null });
}

export function toast(message: string, options: Omit<Notice, 'message'> = {}): void {
  useOverlayStore.setState({ notice: { message, ...options } });
}

export function dismissToast(): void {
  useOverlayStore.setState({ notice: null });
}
