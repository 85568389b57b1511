import type { TitleSummary } from '@twinpicks/core';
import type { FC } from 'react';

/** On Title detail: a label and value row with the user's rank. */
export const TitleRankLine: FC<{ title: TitleSummary }> = () => null;
