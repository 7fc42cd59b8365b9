import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Disc } from '@/components/ui/Disc';
import { usePalette } from '@/hooks/useAppearance';

interface EntryMarkProps {
  type: 'learned' | 'favourite';
  style?: StyleProp<ViewStyle>;
}

const MARK_SIZE_DP = 24;

export function EntryMark({ type, style }: EntryMarkProps): ReactElement {
  const palette = usePalette();
  return type === 'learned' ? (
    <Disc size={MARK_SIZE_DP} color={palette.reward} style={style}>
      <Check size={15} strokeWidth={2.5} color={palette.onReward} />
    </Disc>
  ) : (
    <Disc size={MARK_SIZE_DP} color={palette.error} style={style}>
      <Heart size={13} color={palette.onPrimary} fill={palette.onPrimary} />
    </Disc>
  );
}
