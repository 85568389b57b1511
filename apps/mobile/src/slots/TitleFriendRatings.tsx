import type { TitleSummary } from '@twinpicks/core';
import type { FC } from 'react';

/** On Title detail: a section with friends' ratings. */
export const TitleFriendRatings: FC<{ title: TitleSummary }> = () => null;
