import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function HubPage(): ReactElement {
  return <Screen title="Hub" />;
}
