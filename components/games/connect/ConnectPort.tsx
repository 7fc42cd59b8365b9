import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasVerdict, type ItemStatus } from '@/components/games/shared/item-status';
import { VerdictMark } from '@/components/games/shared/VerdictMark';
import { RADIUS } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Point } from '@/lib/geometry';

interface ConnectPortProps {
  center: Point;
  status: ItemStatus;
}

/** The ring at which a line meets a card. After an answer it shows the verdict. */
export function ConnectPort({ center, status }: ConnectPortProps): ReactElement {
  const styles = useStyles();
  const size = useWindowClass().isTablet ? 24 : 18;
  const frame = { left: center.x - size / 2, top: center.y - size / 2, width: size, height: size };
  return hasVerdict(status) ? (
    <VerdictMark isCorrect={status === 'correct'} size={size} style={[styles.port, frame]} />
  ) : (
    <View
      pointerEvents="none"
      style={[styles.port, styles.ring, status === 'selected' && styles.selected, frame]}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  port: { position: 'absolute' },
  ring: {
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: palette.panelBorder,
    backgroundColor: palette.surface,
  },
  selected: { borderWidth: 5, borderColor: palette.secondary },
}));
