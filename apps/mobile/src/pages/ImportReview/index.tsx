import { importsApi } from '@twinpicks/core';
import type { ReactElement } from 'react';
import {
  confirm,
  EmptyState,
  ErrorState,
  IconButton,
  RetryBanner,
  RowSkeletons,
  Screen,
} from '@/components';
import { useApiMutation, useApiQuery } from '@/hooks/api';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { hasStatus } from '@/services/api';
import { tw } from '@/styles';
import { Progress } from './Progress';
import { Review } from './Review';

const POLL_MS = 500;

export function ImportReviewPage(): ReactElement {
  const params = { id: useRouteParams<'ImportReview'>().importId };
  const navigation = useAppNavigation();
  const loaded = useApiQuery(
    importsApi.one,
    { params },
    {
      ignoresLibrary: true,
      isDisposable: true,
      pollMs: data => data?.status === 'parsing' && POLL_MS,
    },
  );
  const { data: detail, error, refetch } = loaded;
  const toImports = (): void => navigation.popTo('Import');
  const discard = useApiMutation(importsApi.discard, {
    refreshes: [importsApi.all],
    onSuccess: toImports,
  });

  const askToDiscard = async (): Promise<void> => {
    const message = detail?.savedAt
      ? 'Its marks stay in your library and can no longer be undone. Its unmatched rows are removed.'
      : 'Its rows and your answers are removed. Your library stays as it is.';
    if (await confirm({ title: 'Delete this import?', message, confirmLabel: 'Delete import' }))
      discard.mutate({ params });
  };
  const actions = detail && (
    <IconButton
      icon="trash-outline"
      label="Delete this import"
      onPress={() => void askToDiscard()}
    />
  );

  if (detail?.status === 'review' || detail?.status === 'saved') {
    return <Review key={detail.id} detail={detail} onChange={loaded.setData} actions={actions} />;
  }
  const back = { label: 'Back to Import', onPress: toImports };
  const body = (): ReactElement => {
    if (detail?.status === 'parsing') return <Progress detail={detail} />;
    if (detail)
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="This import failed"
          message={detail.message}
          action={back}
        />
      );
    if (hasStatus(error, 400, 404))
      return <EmptyState icon="help" title="This import is gone" action={back} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <RowSkeletons />;
  };
  return (
    <Screen title="Import" layout="scroll" actions={actions}>
      {detail && <RetryBanner error={error} onRetry={refetch} style={tw`mx-md`} />}
      {body()}
    </Screen>
  );
}
