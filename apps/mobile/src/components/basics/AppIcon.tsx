import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { PALETTE, type Tone } from '@/constants';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Called at start. A browser would otherwise fetch it for the first icon, perhaps an offline notice's. */
export function loadIconFont(): Promise<void> {
  return Ionicons.loadFont().catch(() => undefined);
}

/** Decoration only: the control around it carries the label. */
export function AppIcon({ name, size = 24, tone = 'ink' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={PALETTE[tone]} aria-hidden />;
}
