import type { RecItem } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState } from '../feedback/states';
import { PinnedAction } from '../layout/PinnedAction';
import { Screen } from '../layout/Screen';
import { PickList, PickSkeletons } from './PickList';

interface Props {
  title: string;
  items: RecItem[] | undefined;
  error: Error | null;
  onRetry: () => void;
  /** Goes back to the choices. */
  onChange: () => void;
  changeLabel: string;
}

/** The screen of five picks, from the moment they are asked for. */
export function PickResults({
  title,
  items,
  error,
  onRetry,
  onChange,
  changeLabel,
}: Props): ReactElement {
  return (
    <Screen
      title={title}
      onBack={onChange}
      footer={<PinnedAction kind="secondary" label={changeLabel} onPress={onChange} />}
    >
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : !items ? (
        <PickSkeletons />
      ) : items.length ? (
        <PickList items={items} />
      ) : (
        <EmptyState
          icon="checkmark-done"
          title="Nothing left to pick"
          message="Every title of this kind is marked. Try another media type."
        />
      )}
    </Screen>
  );
}
