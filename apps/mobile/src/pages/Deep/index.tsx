import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function DeepPage(): ReactElement {
  return <Screen title="Deep mode" />;
}
