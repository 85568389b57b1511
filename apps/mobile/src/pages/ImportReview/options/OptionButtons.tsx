import type { ImportDetail } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components';
import { countOf } from '@/utils/wording';
import type { OptionSheet } from './OptionSheets';

interface Props {
  detail: ImportDetail;
  onOpen: (sheet: OptionSheet) => void;
}

/** An export's lists and files share a line, which leaves a small phone room for the rows. */
export function OptionButtons({
  detail: { lists, files, savedAt },
  onOpen,
}: Props): ReactElement | null {
  const hasLists = lists.length > 0 && !savedAt;
  if (!hasLists && !files.length) return null;
  return (
    <ButtonRow>
      {hasLists && (
        <Button
          isSmall
          icon="albums-outline"
          label={`${countOf(lists.filter(list => list.isChosen).length, 'list')} to make`}
          onPress={() => onOpen('lists')}
        />
      )}
      {files.length > 0 && (
        <Button
          isSmall
          icon="folder-outline"
          label={`${countOf(files.filter(file => !file.leftOut).length, 'file')} read`}
          onPress={() => onOpen('files')}
        />
      )}
    </ButtonRow>
  );
}
