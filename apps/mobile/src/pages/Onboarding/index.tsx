import type { ReactElement } from 'react';
import { Screen } from '@/components';

export function OnboardingPage(): ReactElement {
  return <Screen title="Onboarding" />;
}
