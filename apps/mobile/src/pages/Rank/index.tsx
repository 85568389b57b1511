import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function RankPage(): ReactElement {
  return <Screen title="Rank" />;
}
