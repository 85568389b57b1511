import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function ListsPage(): ReactElement {
  return <Screen title="Lists" />;
}
