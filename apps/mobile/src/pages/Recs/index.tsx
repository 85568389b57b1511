import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function RecsPage(): ReactElement {
  return <Screen title="Recs" />;
}
