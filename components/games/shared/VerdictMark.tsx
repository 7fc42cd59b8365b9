import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Disc } from '@/components/ui/Disc';
import { Entrance } from '@/components/ui/motion/Entrance';
import { usePalette } from '@/hooks/useAppearance';

interface VerdictMarkProps {
  isCorrect: boolean;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A tick or a cross, so that a verdict does not depend on colour. */
export function VerdictMark({ isCorrect, size, style }: VerdictMarkProps): ReactElement {
  const palette = usePalette();
  const Icon = isCorrect ? Check : X;
  return (
    <Entrance aria-hidden effect="zoom" pointerEvents="none" style={style}>
      <Disc size={size} color={isCorrect ? palette.primary : palette.error}>
        <Icon size={size * 0.66} strokeWidth={3.5} color={palette.onPrimary} />
      </Disc>
    </Entrance>
  );
}
