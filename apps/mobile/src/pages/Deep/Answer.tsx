import { DEEP_STEPS, type DeepAnswer, type DeepStep } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText, Banner, AppIcon, Panel } from '@/components';
import { PickList } from '@/components/picks/PickList';
import { PALETTE } from '@/constants';
import { tw } from '@/styles';

const STEP_LABELS: Record<DeepStep, string> = {
  rankings: 'Reading rankings',
  searching: 'Searching',
  availability: 'Checking availability',
};

function Steps({ step, status }: DeepAnswer): ReactElement {
  const current = status === 'done' ? DEEP_STEPS.length : step ? DEEP_STEPS.indexOf(step) : -1;
  return (
    <View aria-live="polite" style={tw`flex-row flex-wrap gap-x-3 gap-y-xs`}>
      {DEEP_STEPS.map((one, at) => (
        <View key={one} style={tw`h-5 flex-row items-center gap-xs`}>
          {at === current ? (
            <ActivityIndicator aria-label="Under way" size="small" color={PALETTE.ink} />
          ) : (
            <AppIcon
              name={at < current ? 'checkmark-circle' : 'ellipse-outline'}
              size={14}
              tone={at < current ? 'good' : 'soft'}
            />
          )}
          <AppText variant="caption" tone="soft">
            {STEP_LABELS[one]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function Answer({ answer }: { answer: DeepAnswer }): ReactElement {
  const { question, status, understood, unread, items } = answer;
  if (status === 'failed') {
    return (
      <Banner
        isError
        message={`“${question}” could not be answered. It cost you no question, so ask again.`}
      />
    );
  }
  return (
    <>
      <Panel>
        <AppText role="heading" isBold>
          {question}
        </AppText>
        <Steps {...answer} />
        {understood.length > 0 && (
          <AppText variant="small" tone="soft">
            Understood: {understood.join(' · ')}
          </AppText>
        )}
        {unread.length > 0 && (
          <AppText variant="small" tone="soft">
            Not understood: {unread.join(', ')}
          </AppText>
        )}
        {answer.answer ? <AppText aria-live="polite">{answer.answer}</AppText> : null}
      </Panel>
      <PickList items={items} />
    </>
  );
}
