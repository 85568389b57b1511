import { listNameSchema } from '@twinpicks/core';
import { useRef, type ReactElement } from 'react';
import { useCheckedText } from '@/hooks/useCheckedText';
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

  return (
    <Sheet
      isOpen
      unsaved={field.value.trim() !== initialName && 'this name'}
      onClose={onClose}
      title={props.heading}
    >
      <TextField
        {...field}
        label="List name"
        placeholder="Rainy Sundays"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button kind="primary" label={props.submitLabel} onPress={() => void submit()} />
    </Sheet>
  );
}
