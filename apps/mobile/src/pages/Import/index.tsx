import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function ImportPage(): ReactElement {
  return <Screen title="Import" />;
}
