import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function SignInLinkPage(): ReactElement {
  return <Screen title="SignInLink" />;
}
