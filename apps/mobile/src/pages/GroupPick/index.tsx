import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function GroupPickPage(): ReactElement {
  return <Screen title="Group pick" />;
}
