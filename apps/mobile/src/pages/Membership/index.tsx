import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function MembershipPage(): ReactElement {
  return <Screen title="Membership" />;
}
