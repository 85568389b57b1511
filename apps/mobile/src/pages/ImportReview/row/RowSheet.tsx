import {
  formatCount,
  importsApi,
  type EndpointReply,
  type ImportDetail,
  type ImportRow,
  type ImportRowEdit,
} from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, ButtonRow, Panel, RowSkeletons, Sheet } from '@/components';
import { useApiMutation } from '@/hooks/api';
import { tw } from '@/styles';
import { countOf } from '@/utils/wording';
import type { ReviewRows } from '../useReviewRows';
import { Candidates, TitleSearch } from './choosing';
import { describeRow } from './describeRow';
import { MatchedFields } from './MatchedFields';
import { OwnTitleForm } from './OwnTitleForm';
import { SourceLine } from './SourceLine';

const SOURCES_SHOWN = 2;

interface Props {
  detail: ImportDetail;
  review: ReviewRows;
  onEdited: (reply: EndpointReply<typeof importsApi.editRow>) => void;
}

function headingOf({ detail, review: { openRow, filter, leaveForLater } }: Props): string {
  if (!leaveForLater) return openRow?.title?.name || openRow?.name || 'Row';
  if (filter === 'ambiguous') return `Which one? ${formatCount(detail.counts.ambiguous)} left`;
  return filter === 'conflict' ? 'Which rating stays?' : 'Not in the catalogue';
}

export function RowSheet(props: Props): ReactElement {
  const { openRow, close } = props.review;
  return (
    <Sheet isOpen isTall isFlush title={headingOf(props)} onClose={close}>
      {openRow ? (
        <RowEditor key={openRow.id} row={openRow} {...props} />
      ) : (
        <RowSkeletons count={3} />
      )}
    </Sheet>
  );
}

function RowEditor({ row, detail, review, onEdited }: Props & { row: ImportRow }): ReactElement {
  const [view, setView] = useState<'row' | 'search' | 'own'>('row');
  const params = { id: detail.id, rowId: row.id };
  const onSuccess: Props['onEdited'] = reply => {
    setView('row');
    onEdited(reply);
  };
  const editRow = useApiMutation(importsApi.editRow, { onSuccess });
  const addOwn = useApiMutation(importsApi.addOwnTitle, { onSuccess });
  const edit = (body: ImportRowEdit): void => {
    if (!editRow.isPending) editRow.mutate({ params, body });
  };
  const choice = { row, isBusy: editRow.isPending, onPick: (titleId: string) => edit({ titleId }) };
  const back = (
    <Button
      isSmall
      icon="chevron-back"
      label="Back to the row"
      onPress={() => setView('row')}
      style={tw`mx-md`}
    />
  );
  const moreSources = row.lines.length - Math.min(row.sources.length, SOURCES_SHOWN);
  const isMatched = row.status === 'matched';

  return (
    <View style={tw`gap-3`}>
      <Panel style={tw`mx-md gap-xs py-3`}>
        {row.sources.slice(0, SOURCES_SHOWN).map((source, index) => (
          <SourceLine key={index} source={source} isShort={index > 0} />
        ))}
        {moreSources > 0 && (
          <AppText variant="caption" tone="soft">
            and {countOf(moreSources, 'more record')}
          </AppText>
        )}
        {row.warning ? (
          <AppText variant="small" tone="gold">
            {row.warning}
          </AppText>
        ) : null}
      </Panel>
      {view !== 'row' && back}
      {view === 'search' && <TitleSearch {...choice} />}
      {view === 'own' && (
        <OwnTitleForm
          row={row}
          isBusy={addOwn.isPending}
          onSubmit={body => addOwn.mutate({ params, body })}
        />
      )}
      {view === 'row' && (
        <>
          {isMatched ? (
            <MatchedFields row={row} isBusy={editRow.isPending} onEdit={edit} />
          ) : (
            <AppText variant="small" tone="soft" style={tw`px-md`}>
              {describeRow(row)}
            </AppText>
          )}
          {!row.isSaved && <Candidates {...choice} />}
          {!row.isSaved && (
            <View style={tw`gap-sm px-md pt-md`}>
              <ButtonRow>
                <Button isSmall icon="search" label="Search" onPress={() => setView('search')} />
                <Button isSmall icon="add" label="Add as my own" onPress={() => setView('own')} />
              </ButtonRow>
              <ButtonRow>
                {(row.status !== 'ignored' || row.isSkipped) && (
                  <Button
                    isSmall
                    label={row.isSkipped ? 'Bring it back' : 'Skip this row'}
                    onPress={() => edit({ isSkipped: !row.isSkipped })}
                  />
                )}
                <Button
                  isSmall
                  label={review.leaveForLater ? 'Decide later' : 'Done'}
                  onPress={review.leaveForLater ?? review.close}
                />
              </ButtonRow>
            </View>
          )}
        </>
      )}
    </View>
  );
}
