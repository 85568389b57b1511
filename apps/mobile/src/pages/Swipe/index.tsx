import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function SwipePage(): ReactElement {
  return <Screen title="Swipe" />;
}
