import type { ImportDetail } from '@twinpicks/core';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow, ListRow, Sheet } from '@/components';
import { tw } from '@/styles';
import { countOf } from '@/utils/wording';
import type { ImportActions } from '../useImportActions';
import { Assumptions } from './Assumptions';

export type OptionSheet = 'assumptions' | 'lists' | 'files';

interface Props {
  open: OptionSheet | null;
  detail: ImportDetail;
  actions: ImportActions;
  onClose: () => void;
}

export function OptionSheets({ open, detail, actions, onClose }: Props): ReactElement {
  return (
    <>
      <Sheet isOpen={open === 'assumptions'} title="What was assumed" onClose={onClose}>
        <Assumptions detail={detail} onChoose={actions.configure} />
        <Button kind="primary" label="Done" isBusy={actions.isBusy} onPress={onClose} />
      </Sheet>
      <Sheet isOpen={open === 'lists'} title="Lists to make" isFlush onClose={onClose}>
        <ListChoices detail={detail} actions={actions} />
      </Sheet>
      <Sheet isOpen={open === 'files'} title="Files in the ZIP" isFlush onClose={onClose}>
        {detail.files.map(({ name, records, leftOut }) => (
          <ListRow
            key={name}
            icon={leftOut ? 'remove-circle-outline' : 'document-text-outline'}
            title={name}
            subtitle={leftOut ? `Left out: ${leftOut}` : countOf(records, 'record')}
          />
        ))}
      </Sheet>
    </>
  );
}

function ListChoices({
  detail: { lists },
  actions,
}: Pick<Props, 'detail' | 'actions'>): ReactElement {
  const chosen = lists.filter(list => list.isChosen).map(list => list.id);
  const choose = (chosenListIds: number[]): void => actions.configure({ chosenListIds });
  return (
    <>
      <View style={tw`px-md pb-sm`}>
        <ButtonRow>
          <Button isSmall label="Choose all" onPress={() => choose(lists.map(list => list.id))} />
          <Button isSmall label="Choose none" onPress={() => choose([])} />
        </ButtonRow>
      </View>
      {lists.map(({ id, name, records, isChosen }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={countOf(records, 'title')}
          isMultiple
          isSelected={isChosen}
          isDisabled={actions.isBusy}
          onPress={() => choose(xor(chosen, [id]))}
        />
      ))}
    </>
  );
}
