import { deepApi, MAX_QUESTION_LENGTH, questionSchema } from '@twinpicks/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppText, OfflineState, PinnedAction, RetryBanner, Screen, TextField } from '@/components';
import { PickSkeletons } from '@/components/picks/PickList';
import { useApiQuery } from '@/hooks/api';
import { useAsk } from '@/hooks/useAsk';
import { useIsOnline } from '@/hooks/useIsOnline';
import { MembershipPage } from '@/pages/Membership';
import { errorMessage, hasStatus } from '@/services/api';
import { useMediaType } from '@/store/mediaType';
import { countOf } from '@/utils/wording';
import { Answer } from './Answer';

const POLL_MS = 400;

export function QuestionScreen(): ReactElement {
  const mediaType = useMediaType();
  const isOnline = useIsOnline();
  const [question, setQuestion] = useState('');
  const [fault, setFault] = useState<string>();
  const overview = useApiQuery(deepApi.overview, {}, { ignoresLibrary: true });
  const asking = useAsk(deepApi.ask);
  const id = asking.data?.id ?? overview.data?.latestId ?? '';
  const answer = useApiQuery(
    deepApi.answer,
    { params: { id } },
    {
      enabled: Boolean(id),
      ignoresLibrary: true,
      pollMs: data => data?.status === 'pending' && POLL_MS,
    },
  );
  // A failed question is given back, so the count is read again whenever the status changes.
  const status = answer.data?.status;
  const { refetch: recount } = overview;
  useEffect(() => void (status && recount()), [id, status, recount]);

  function ask(): void {
    const checked = questionSchema.safeParse(question);
    setFault(checked.error?.issues[0]?.message);
    if (!checked.success) return;
    Keyboard.dismiss();
    asking.mutate(
      { body: { question: checked.data, mediaType } },
      { onError: () => void recount() },
    );
  }

  if (hasStatus(overview.error, 403)) return <MembershipPage />;
  if (!isOnline) {
    return (
      <Screen title="Deep mode">
        <OfflineState feature="Deep mode" />
      </Screen>
    );
  }
  const left = overview.data?.questionsLeft;
  return (
    <Screen
      title="Deep mode"
      footer={
        <PinnedAction
          label="Ask"
          onPress={ask}
          isBusy={asking.isPending || status === 'pending'}
          isDisabled={left === 0}
        >
          {left !== undefined && (
            <AppText variant="caption" tone="soft" isCentred>
              {left
                ? `${countOf(left, 'question')} left today`
                : 'No questions left until midnight'}
            </AppText>
          )}
        </PinnedAction>
      }
    >
      <TextField
        label="Your question"
        placeholder="A 90s thriller like Heat, under two hours, on my services"
        hint={
          overview.data?.searches === 'catalogue'
            ? "It searches this server's catalogue, not the web."
            : undefined
        }
        multiline
        maxLength={MAX_QUESTION_LENGTH}
        value={question}
        onChangeText={setQuestion}
        error={fault ?? (asking.error && errorMessage(asking.error))}
      />
      <RetryBanner
        error={overview.error ?? answer.error}
        onRetry={overview.error ? recount : answer.refetch}
      />
      {answer.data ? (
        <Answer answer={answer.data} />
      ) : (
        answer.isLoading && <PickSkeletons count={2} />
      )}
    </Screen>
  );
}
