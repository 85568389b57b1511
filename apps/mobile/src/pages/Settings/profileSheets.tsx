import { usernameSchema } from '@twinpicks/core';
import xor from 'lodash/xor';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner, Button, RegionFields, Sheet, UsernameField, withinRegion } from '@/components';
import { useCheckedText } from '@/hooks/useCheckedText';
import { useProfileEdit } from '@/hooks/useProfileEdit';
import { useUser } from '@/hooks/useUser';
import { errorMessage } from '@/services/api';
import { deviceTimeZone, likelyRegion } from '@/utils/deviceLocale';

interface Props {
  onClose: () => void;
}

export function UsernameSheet({ onClose }: Props): ReactElement {
  const stored = useUser().username ?? '';
  const username = useCheckedText(usernameSchema, stored);
  const editing = useProfileEdit(username.setError);
  const save = async (): Promise<void> => {
    const name = username.check();
    if (name && (await editing.save({ username: name }))) onClose();
  };
  return (
    <EditSheet
      title="Change username"
      isChanged={username.field.value !== stored}
      {...{ editing, save, onClose }}
    >
      <UsernameField {...username.field} onSubmitEditing={() => void save()} />
    </EditSheet>
  );
}

export function RegionSheet({ onClose }: Props): ReactElement {
  const { region, services } = useUser();
  const [place, setPlace] = useState({ region: region ?? likelyRegion(), services });
  const editing = useProfileEdit();
  const save = async (): Promise<void> => {
    if (await editing.save({ ...withinRegion(place), timeZone: deviceTimeZone() })) onClose();
  };
  const isChanged = place.region !== region || xor(place.services, services).length > 0;
  return (
    <EditSheet title="Where you watch" {...{ isChanged, editing, save, onClose }}>
      <RegionFields value={place} onChange={setPlace} />
    </EditSheet>
  );
}

interface EditSheetProps extends Props {
  title: string;
  isChanged: boolean;
  editing: ReturnType<typeof useProfileEdit>;
  save: () => Promise<void>;
  children: ReactNode;
}

function EditSheet({
  title,
  isChanged,
  editing,
  save,
  onClose,
  children,
}: EditSheetProps): ReactElement {
  return (
    <Sheet isOpen title={title} unsaved={isChanged && 'your changes'} onClose={onClose}>
      {children}
      {editing.error && <Banner isError message={`Not saved. ${errorMessage(editing.error)}`} />}
      <Button
        kind="primary"
        label="Save"
        isBusy={editing.pending !== undefined}
        onPress={() => void save()}
      />
    </Sheet>
  );
}
