import {
  formatCount,
  type ImportDetail,
  type ImportEffect,
  type ImportPreview,
} from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, AppIcon, Panel, Tappable } from '@/components';
import { tw } from '@/styles';
import { countOf, formatDate } from '@/utils/wording';
import { EFFECT_LABELS } from './filters';

const EFFECTS = ['add', 'change', 'keep'] as const;

interface Props {
  detail: ImportDetail;
  preview: ImportPreview | undefined;
  onFilter: (effect: ImportEffect) => void;
}

/** What was read, and what saving would do. */
export function Summary({ detail, preview, onFilter }: Props): ReactElement {
  const { counts, records, format, fileName, savedAt } = detail;
  const repeats = counts.repeats ? `, with ${countOf(counts.repeats, 'repeat')} merged` : '';
  const hasUnsaved = !savedAt || EFFECTS.some(effect => preview?.[effect]);

  return (
    <Panel style={tw`p-3`}>
      <View>
        <View style={tw`flex-row items-baseline gap-sm`}>
          <AppText role="heading" variant="section" style={tw`max-w-full`}>
            {format}
          </AppText>
          <AppText variant="caption" tone="soft" numberOfLines={1} style={tw`flex-1 text-right`}>
            {fileName}
          </AppText>
        </View>
        <AppText variant="small" tone="soft">
          {countOf(records, 'record') + repeats}
        </AppText>
      </View>
      {savedAt && (
        <View style={tw`flex-row items-center gap-sm`}>
          <AppIcon name="checkmark-circle" size={20} tone="good" />
          <AppText variant="small" isBold>
            Saved on {formatDate(savedAt)}
          </AppText>
        </View>
      )}
      {hasUnsaved && (
        <View style={tw`flex-row gap-sm`}>
          {EFFECTS.map(effect => (
            <Tappable
              key={effect}
              onPress={() => onFilter(effect)}
              style={tw`min-h-touch flex-1 rounded-card bg-control px-3 py-xs`}
            >
              <AppText variant="section">{preview ? formatCount(preview[effect]) : '–'}</AppText>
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
