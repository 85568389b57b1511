import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function SearchPage(): ReactElement {
  return <Screen title="Search" />;
}
