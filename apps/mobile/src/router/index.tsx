import type { ReactElement } from 'react';
import { SyncNotices } from '@/components/sync';
import { useCardsAhead } from '@/hooks/useCardsAhead';
import { useFreshUser } from '@/hooks/useFreshUser';
import { useNotificationSetup } from '@/hooks/useNotificationSetup';
import { useShareAlerts } from '@/hooks/useShares';
import { OnboardingPage } from '@/pages/Onboarding';
import { SignInPage } from '@/pages/SignIn';
import { SignInLinkPage } from '@/pages/SignInLink';
import { useLinkStore } from '@/store/links';
import { useSessionStore } from '@/store/session';
import { stateOfPath } from './linking';
import { Navigator } from './Navigator';

/** Sign-in and onboarding stand before the navigator, so no history entry can lead past them. */
export function NavigationRoot(): ReactElement {
  const userId = useSessionStore(state => state.session?.user.id);
  const signInToken = useLinkStore(state => state.signInToken);
  if (signInToken) return <SignInLinkPage key={signInToken} token={signInToken} />;
  return userId ? <SignedIn key={userId} /> : <SignInPage />;
}

function SignedIn(): ReactElement {
  const needsOnboarding = useSessionStore(state => state.needsOnboarding);
  const hasLinkWaiting = useLinkStore(state => stateOfPath(state.pendingPath) !== undefined);
  useFreshUser();
  useNotificationSetup();
  useShareAlerts();
  useCardsAhead();
  return (
    <>
      <SyncNotices />
      {needsOnboarding ? <OnboardingPage hasLinkWaiting={hasLinkWaiting} /> : <Navigator />}
    </>
  );
}
