import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function SignInPage(): ReactElement {
  return <Screen title="SignIn" />;
}
