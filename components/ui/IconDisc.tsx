import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useIsTextLarge, usePalette } from '@/hooks/useAppearance';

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

/** A decorative icon that leads a row. It is omitted when large text needs the row's width. */
export function IconDisc({ icon: Icon, tone }: IconDiscProps): ReactElement | null {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  if (isTextLarge) {
    return null;
  }
  const { foreground, container } = TONES[tone];
  return (
    <Disc size={40} color={palette[container]}>
      <Icon size={20} color={palette[foreground]} />
    </Disc>
  );
}
