import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function InboxPage(): ReactElement {
  return <Screen title="Inbox" />;
}
