import { usernameSchema } from '@twinpicks/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  PinnedAction,
  RegionFields,
  Screen,
  UsernameField,
  withinRegion,
} from '@/components';
import { useCheckedText } from '@/hooks/useCheckedText';
import { useProfileEdit } from '@/hooks/useProfileEdit';
import { useUser } from '@/hooks/useUser';
import { errorMessage } from '@/services/api';
import { signOut } from '@/store/account';
import { openPath } from '@/store/links';
import { finishOnboarding } from '@/store/session';
import { tw } from '@/styles';
import { deviceTimeZone, likelyRegion } from '@/utils/deviceLocale';

type NextPage = '/app/swipe' | '/app/import' | null;

/** With a link waiting, such as an invite, it leads there in place of Swipe or Import. */
export function OnboardingPage({ hasLinkWaiting }: { hasLinkWaiting: boolean }): ReactElement {
  const user = useUser();
  const username = useCheckedText(usernameSchema, user.username ?? '');
  const usernameInput = useRef<TextInput>(null);
  const [place, setPlace] = useState({
    region: user.region ?? likelyRegion(),
    services: user.services,
  });
  const { save, pending, error } = useProfileEdit(username.setError);

  const finish = async (next: NextPage): Promise<void> => {
    const name = username.check();
    if (
      name &&
      (await save({ username: name, ...withinRegion(place), timeZone: deviceTimeZone() }))
    ) {
      if (next) openPath(next);
      finishOnboarding();
    }
  };
  const nameError = username.field.error;
  useEffect(() => {
    // Brings the field back into view on a small phone.
    if (nameError) usernameInput.current?.focus();
  }, [nameError]);

  const isBusy = pending !== undefined;
  return (
    <Screen
      title="Welcome"
      actions={<Button kind="quiet" isSmall label="Sign out" onPress={() => void signOut()} />}
      footer={
        hasLinkWaiting ? (
          <PinnedAction label="Continue" isBusy={isBusy} onPress={() => void finish(null)} />
        ) : (
          <PinnedAction
            label="Start swiping"
            isBusy={isBusy}
            onPress={() => void finish('/app/swipe')}
          >
            <Button
              label="Import my history"
              isDisabled={isBusy}
              onPress={() => void finish('/app/import')}
            />
          </PinnedAction>
        )
      }
      header={error && <Banner isError message={errorMessage(error)} style={tw`mx-md mb-sm`} />}
    >
      <AppText tone="soft">
        Pick a name, and say where you watch. You can change both in Settings.
      </AppText>
      <UsernameField ref={usernameInput} {...username.field} />
      <RegionFields value={place} onChange={setPlace} />
    </Screen>
  );
}
