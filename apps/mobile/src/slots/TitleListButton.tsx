import type { TitleSummary } from '@twinpicks/core';
import type { FC } from 'react';

/** On Title detail, in the row of buttons: adds the title to a list. */
export const TitleListButton: FC<{ title: TitleSummary }> = () => null;
