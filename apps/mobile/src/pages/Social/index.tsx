import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function SocialPage(): ReactElement {
  return <Screen title="Social" />;
}
