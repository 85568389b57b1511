import {
  MAX_REPORT_DETAILS,
  REPORT_REASONS,
  type Report,
  type ReportReason,
} from '@twinpicks/core';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactElement } from 'react';
import { AppText } from '../basics/AppText';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { ChipField } from '../controls/fields';
import { TextField } from '../controls/TextField';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  isBusy: boolean;
  onSubmit: (report: Report) => void;
  onClose: () => void;
}

export function ReportSheet({ title, isBusy, onSubmit, onClose }: Props): ReactElement {
  const [reason, setReason] = useState<ReportReason>();
  const [details, setDetails] = useState('');
  return (
    <Sheet isOpen title={title} unsaved={details.trim() && 'your report'} onClose={onClose}>
      <AppText variant="small" tone="soft">
        It goes to whoever runs this server. The person is not told.
      </AppText>
      <ChipField label="Choose a reason">
        {REPORT_REASONS.map(each => (
          <Chip
            key={each}
            label={upperFirst(each)}
            isSelected={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </ChipField>
      <TextField
        label="Details (optional)"
        multiline
        maxLength={MAX_REPORT_DETAILS}
        value={details}
        onChangeText={setDetails}
      />
      <Button
        kind="primary"
        label="Send report"
        isBusy={isBusy}
        isDisabled={!reason}
        onPress={() => reason && onSubmit({ reason, details: details || undefined })}
      />
    </Sheet>
  );
}
