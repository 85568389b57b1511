import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function TitleDetailPage(): ReactElement {
  return <Screen title="Title" />;
}
