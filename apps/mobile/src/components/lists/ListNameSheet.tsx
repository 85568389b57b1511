import { listNameSchema } from '@twinpicks/core';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCheckedText } from '@/hooks/useCheckedText';
import { confirm } from '@/store/overlays';
import { tw } from '@/styles';
import { Button } from '../controls/Button';
import { TextField } from '../controls/TextField';
import { Sheet } from '../overlays/Sheet';

interface Props {
  heading: string;
  submitLabel: string;
  initialName?: string;
  /** Resolves to something false if nothing was saved, and the sheet then stays. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function ListNameSheet(props: Props): ReactElement {
  const { initialName = '', onClose } = props;
  const { field, check } = useCheckedText(listNameSchema, initialName);
  const isSaving = useRef(false);

  const submit = async (): Promise<void> => {
    const name = check();
    if (name === undefined || isSaving.current) return;
    isSaving.current = true;
    if (await props.onSubmit(name)) onClose();
    else isSaving.current = false;
  };
  const leave = async (): Promise<void> => {
    const question = {
      title: 'Discard this name?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (field.value.trim() === initialName || (await confirm(question))) onClose();
  };

  return (
    <Sheet isOpen onClose={() => void leave()} title={props.heading}>
      <View style={tw`gap-md`}>
        <TextField
          {...field}
          label="List name"
          placeholder="Rainy Sundays"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => void submit()}
        />
        <Button kind="primary" label={props.submitLabel} onPress={() => void submit()} />
      </View>
    </Sheet>
  );
}
