import { REGIONS, STREAMING_SERVICES, type Region } from '@twinpicks/core';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { REGION_NAMES } from '@/utils/wording';
import { Chip } from './Chip';
import { ChipField, LabelledField } from './fields';
import { SegmentedControl } from './SegmentedControl';

export interface RegionChoice {
  region: Region;
  services: string[];
}

const OPTIONS = REGIONS.map(value => ({ value, label: REGION_NAMES[value] }));

/** Without the ticks that were made under the other region. */
export function withinRegion({ region, services }: RegionChoice): RegionChoice {
  return {
    region,
    services: STREAMING_SERVICES[region].filter(service => services.includes(service)),
  };
}

interface Props {
  value: RegionChoice;
  onChange: (value: RegionChoice) => void;
}

export function RegionFields({ value, onChange }: Props): ReactElement {
  return (
    <>
      <LabelledField label="Region">
        <SegmentedControl
          label="Region"
          options={OPTIONS}
          value={value.region}
          onChange={region => onChange({ ...value, region })}
        />
      </LabelledField>
      <ChipField label="Your streaming services">
        {STREAMING_SERVICES[value.region].map(service => (
          <Chip
            key={service}
            label={service}
            isMultiple
            isSelected={value.services.includes(service)}
            onPress={() => onChange({ ...value, services: xor(value.services, [service]) })}
          />
        ))}
      </ChipField>
    </>
  );
}
