import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function SettingsPage(): ReactElement {
  return <Screen title="Settings" />;
}
