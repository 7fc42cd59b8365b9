import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/useAppearance';

import { Disc } from './Disc';

const TONES = {
  primary: { foreground: 'primary', container: 'primaryContainer' },
  secondary: { foreground: 'secondary', container: 'secondaryContainer' },
  reward: { foreground: 'rewardText', container: 'rewardContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  neutral: { foreground: 'textMuted', container: 'background' },
} as const;

export interface IconDiscProps {
  icon: LucideIcon;
  tone: keyof typeof TONES;
}

/** An interface icon on a tinted disc, for the leading edge of a row. */
export function IconDisc({ icon: Icon, tone }: IconDiscProps): ReactElement {
  const palette = usePalette();
  const { foreground, container } = TONES[tone];
  return (
    <Disc size={40} color={palette[container]}>
      <Icon size={20} color={palette[foreground]} />
    </Disc>
  );
}
