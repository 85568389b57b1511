import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function CommunityPage(): ReactElement {
  return <Screen title="Community" />;
}
