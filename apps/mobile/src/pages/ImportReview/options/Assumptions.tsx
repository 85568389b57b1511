import { inProgressState, RATING_SCALES, type ImportDetail, type MarkState } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { Chip, ChipField } from '@/components';
import { countOf, stateLabel, stateOptions } from '@/utils/wording';
import type { ImportChoices } from '../useImportActions';

const UNMARKED = 'Not marked';
const DATE_ORDERS = { dayFirst: 'Day first', monthFirst: 'Month first' } as const;

/** The server says "watching" for books too. */
const shownState = (state: MarkState | null, { mediaType }: ImportDetail): MarkState | null =>
  state === 'watching' || state === 'reading' ? inProgressState(mediaType) : state;

/** Empty where nothing had to be assumed. */
export function describeAssumptions(detail: ImportDetail): string {
  const { states, ratingScale, dates } = detail.assumptions;
  const parts = states.map(({ label, state }) => {
    const shown = shownState(state, detail);
    return `${label}: ${shown ? stateLabel(shown, detail.mediaType) : UNMARKED}`;
  });
  if (ratingScale) parts.push(`Ratings out of ${ratingScale}`);
  if (dates) parts.push(`Dates: ${dates.order ? DATE_ORDERS[dates.order] : 'Order unknown'}`);
  return parts.join(' · ');
}

interface Props {
  detail: ImportDetail;
  onChoose: (choices: ImportChoices) => void;
}

export function Assumptions({ detail, onChoose }: Props): ReactElement {
  const { states, ratingScale, dates } = detail.assumptions;
  const options = [...stateOptions(detail.mediaType), { value: null, label: UNMARKED }];
  return (
    <>
      {dates && (
        <ChipField label={`Dates like ${dates.example} are written`}>
          {(['dayFirst', 'monthFirst'] as const).map(dateOrder => (
            <Chip
              key={dateOrder}
              label={DATE_ORDERS[dateOrder]}
              isSelected={dates.order === dateOrder}
              onPress={() => onChoose({ dateOrder })}
            />
          ))}
        </ChipField>
      )}
      {states.map(({ group, label, records, state }) => (
        <ChipField key={group} label={`${label} (${countOf(records, 'record')})`}>
          {options.map(({ value, label: name }) => (
            <Chip
              key={name}
              label={name}
              isSelected={shownState(state, detail) === value}
              onPress={() => onChoose({ states: { [group]: value } })}
            />
          ))}
        </ChipField>
      ))}
      {ratingScale && (
        <ChipField label="Ratings are">
          {RATING_SCALES.map(scale => (
            <Chip
              key={scale}
              label={`Out of ${scale}`}
              isSelected={scale === ratingScale}
              onPress={() => onChoose({ ratingScale: scale })}
            />
          ))}
        </ChipField>
      )}
    </>
  );
}
