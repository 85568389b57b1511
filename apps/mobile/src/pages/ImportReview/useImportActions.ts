import {
  formatCount,
  importsApi,
  type EndpointInput,
  type ImportDetail,
  type ImportPreview,
} from '@twinpicks/core';
import { useState } from 'react';
import { confirm, toast } from '@/components';
import { LONG_CALL_MS } from '@/constants';
import { refreshQueries, useApiMutation } from '@/hooks/api';
import { syncLibrary, waitUntilSent } from '@/store/library';
import { refreshLibraryQueries } from '@/store/queryClient';
import { countOf } from '@/utils/wording';

export type ImportChoices = EndpointInput<typeof importsApi.configure>['body'];

export interface ImportActions {
  save: (preview: ImportPreview) => Promise<void>;
  undo: () => Promise<void>;
  matchAgain: () => void;
  configure: (choices: ImportChoices) => void;
  isBusy: boolean;
}

/** What can be done to a whole import. Each gives `onChange` the import as it then is. */
export function useImportActions(
  detail: ImportDetail,
  onChange: (detail: ImportDetail) => void,
): ImportActions {
  const params = { id: detail.id };
  const [isPassing, setIsPassing] = useState(false);
  const options = { timeoutMs: LONG_CALL_MS, onSuccess: onChange, refreshes: [importsApi.preview] };
  const save = useApiMutation(importsApi.save, options);
  const undo = useApiMutation(importsApi.undo, options);
  const matchAgain = useApiMutation(importsApi.matchAgain, options);
  const configure = useApiMutation(importsApi.configure, options);

  const changeLibrary = async (call: () => Promise<string>): Promise<void> => {
    setIsPassing(true);
    // The merge rules must see the edits that were made on this device first.
    await waitUntilSent();
    // A failure has raised its toast. Its reply may merely have been lost, so the import is read again.
    await call().then(toast, () => void refreshQueries(importsApi.one, importsApi.preview));
    setIsPassing(false);
    await syncLibrary();
    refreshLibraryQueries();
  };

  return {
    async save({ conflicts }) {
      const { ambiguous } = detail.counts;
      const message = [
        ambiguous > 0 && `${countOf(ambiguous, 'ambiguous row')} will wait here, unsaved.`,
        conflicts > 0 &&
          `For ${countOf(conflicts, 'title')} with two ratings, the one in your library stays.`,
      ]
        .filter(Boolean)
        .join(' ');
      if (
        message &&
        !(await confirm({
          title: 'Save with questions open?',
          message,
          confirmLabel: 'Save anyway',
        }))
      )
        return;
      await changeLibrary(async () => {
        const { add, change } = (await save.mutateAsync({ params })).saved;
        return `Saved: ${countOf(add, 'title')} added, ${formatCount(change)} changed.`;
      });
    },
    async undo() {
      const message =
        'Your library goes back to how it was before this import. Edits that you made since are kept.';
      if (!(await confirm({ title: 'Undo this import?', message, confirmLabel: 'Undo import' })))
        return;
      await changeLibrary(
        async () => `${countOf((await undo.mutateAsync({ params })).restored, 'mark')} taken back.`,
      );
    },
    matchAgain: () =>
      matchAgain.mutate(
        { params },
        {
          onSuccess: ({ status, counts }) => {
            const found = counts.matched - detail.counts.matched;
            if (status !== 'parsing')
              toast(found > 0 ? `${countOf(found, 'more row')} matched.` : 'No new matches yet.');
          },
        },
      ),
    configure: body => configure.mutate({ params, body }),
    isBusy: isPassing || matchAgain.isPending || configure.isPending,
  };
}
