import type { ImportDetail, ImportPreview } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { PinnedAction } from '@/components';
import type { Loaded } from '@/hooks/api';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { countOf } from '@/utils/wording';
import type { ImportActions } from './useImportActions';

interface Props {
  detail: ImportDetail;
  preview: Loaded<ImportPreview>;
  actions: ImportActions;
  onNeedsDates: () => void;
}

export function ReviewFooter({ detail, preview, actions, onNeedsDates }: Props): ReactElement {
  const navigation = useAppNavigation();
  const effects = preview.data;
  const isBusy = actions.isBusy || preview.isLoading;
  const unsaved = effects ? effects.add + effects.change + effects.keep : 0;

  if (effects?.needsDateOrder) {
    return (
      <PinnedAction label="Say how dates are written" isBusy={isBusy} onPress={onNeedsDates} />
    );
  }
  if (detail.savedAt && !unsaved) {
    return (
      <PinnedAction
        label="Done"
        isBusy={isBusy}
        onPress={() => navigation.popTo('Tabs', { screen: 'Hub' })}
      />
    );
  }
  const changed = effects ? effects.add + effects.change : 0;
  return (
    <PinnedAction
      label={changed ? `Save ${countOf(changed, 'title')}` : 'Save'}
      isBusy={isBusy}
      isDisabled={!unsaved}
      onPress={() => effects && void actions.save(effects)}
    />
  );
}
