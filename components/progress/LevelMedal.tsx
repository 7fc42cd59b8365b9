import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Disc } from '@/components/ui/Disc';
import { usePalette } from '@/hooks/useAppearance';

interface LevelMedalProps {
  level: number;
  size: number;
  hasRing?: boolean;
}

export function LevelMedal({ level, size, hasRing = false }: LevelMedalProps): ReactElement {
  const { reward } = usePalette();
  return (
    <Disc size={size} color={reward} ringColor={hasRing ? reward : undefined}>
      <AppText
        variant="heading"
        color="onReward"
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.65 }}
      >
        {level}
      </AppText>
    </Disc>
  );
}
