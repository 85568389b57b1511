import type { ImportDetail, ImportEffect, ImportPreview } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Panel, Tappable } from '@/components';
import { PALETTE } from '@/constants';
import { tw } from '@/styles';
import { countOf, formatDate } from '@/utils/wording';
import { EFFECT_LABELS, STATUS_TONES, STATUSES } from './filters';

const EFFECTS = ['add', 'change', 'keep'] as const;

interface Props {
  detail: ImportDetail;
  preview: ImportPreview | undefined;
  onFilter: (effect: ImportEffect) => void;
}

/** Where every record went, and what saving would do. */
export function Summary({ detail, preview, onFilter }: Props): ReactElement {
  const { counts, records, format, fileName, savedAt } = detail;
  const present = STATUSES.filter(status => counts[status] > 0);
  const parts = present.map(status => `${counts[status].toLocaleString('en')} ${status}`);
  if (counts.repeats) parts.push(`${countOf(counts.repeats, 'repeat')} merged into them`);
  const hasUnsaved = !savedAt || EFFECTS.some(effect => preview?.[effect]);

  return (
    <Panel>
      <View>
        <AppText role="heading" variant="section">
          {format}
        </AppText>
        {fileName ? (
          <AppText variant="caption" tone="soft" numberOfLines={1}>
            {fileName}
          </AppText>
        ) : null}
      </View>
      <View style={tw`h-2 flex-row gap-0.5 overflow-hidden rounded-full`}>
        {present.map(status => (
          <View
            key={status}
            style={{
              flex: counts[status],
              minWidth: 6,
              backgroundColor: PALETTE[STATUS_TONES[status]],
            }}
          />
        ))}
      </View>
      <AppText variant="small" tone="soft">
        {countOf(records, 'record')}: {parts.join(', ')}.
      </AppText>
      {savedAt && (
        <View style={tw`flex-row items-center gap-sm`}>
          <Icon name="checkmark-circle" size={20} tone="good" />
          <AppText variant="small" isBold>
            Saved on {formatDate(savedAt)}
          </AppText>
        </View>
      )}
      {hasUnsaved && (
        <View style={tw`flex-row gap-sm pt-xs`}>
          {EFFECTS.map(effect => (
            <Tappable
              key={effect}
              onPress={() => onFilter(effect)}
              style={tw`flex-1 rounded-card bg-control px-3 py-sm`}
            >
              <AppText variant="heading">{preview?.[effect].toLocaleString('en') ?? '–'}</AppText>
              <AppText variant="caption" tone="soft">
                {EFFECT_LABELS[effect]}
              </AppText>
            </Tappable>
          ))}
        </View>
      )}
    </Panel>
  );
}
