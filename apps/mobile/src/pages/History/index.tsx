import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function HistoryPage(): ReactElement {
  return <Screen title="History" />;
}
