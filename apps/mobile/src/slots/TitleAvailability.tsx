import type { TitleSummary } from '@twinpicks/core';
import type { FC } from 'react';

/** On Title detail: a section on where to stream, rent or buy. */
export const TitleAvailability: FC<{ title: TitleSummary }> = () => null;
