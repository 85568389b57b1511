import type { TitleSummary } from '@twinpicks/core';

const KEPT = 30;
let opened: TitleSummary[] = [];

/** Lets a title's page draw at once, and offline, from the card that was tapped. */
export function noteOpenedTitle(title: TitleSummary): void {
  opened = [title, ...opened].slice(0, KEPT);
}

export function openedTitle(titleId: string): TitleSummary | undefined {
  return opened.find(title => title.id === titleId);
}

export function forgetOpenedTitles(): void {
  opened = [];
}
