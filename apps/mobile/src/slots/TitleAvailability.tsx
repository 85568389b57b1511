import type { TitleSummary } from '@twinpicks/core';
import type { FC } from 'react';
import { WhereToWatch } from '@/pages/TitleDetail/availability/WhereToWatch';

/** On Title detail: a section on where to stream, rent or buy. */
export const TitleAvailability: FC<{ title: TitleSummary }> = ({ title }) =>
  title.mediaType === 'book' ? null : <WhereToWatch titleId={title.id} />;
