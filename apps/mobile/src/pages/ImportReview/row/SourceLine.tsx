import type { ImportSource } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { AppText } from '@/components';

interface Props {
  source: ImportSource;
  isShort?: boolean;
}

export function SourceLine({ source: { file, line, text }, isShort }: Props): ReactElement {
  return (
    <AppText
      variant={isShort ? 'caption' : 'small'}
      tone="soft"
      numberOfLines={isShort ? 1 : undefined}
    >
      {file ? `${file}, line` : 'Line'} {line}:{' '}
      <AppText variant={isShort ? 'caption' : 'small'} tone={isShort ? 'soft' : 'ink'}>
        {text}
      </AppText>
    </AppText>
  );
}
