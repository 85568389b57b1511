import type { TitleSummary } from '@twinpicks/core';
import type { FC } from 'react';

/** On Title detail, in the row of buttons: sends the title to a friend. */
export const TitleSendButton: FC<{ title: TitleSummary }> = () => null;
