import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';

interface CheckboxMarkProps {
  isChecked: boolean;
}

/** The visible box of a row that has the `checkbox` role. */
export function CheckboxMark({ isChecked }: CheckboxMarkProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Check size={18} strokeWidth={3} color={palette.onPrimary} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.key,
    borderWidth: 1.5,
    borderColor: palette.textMuted,
  },
  checked: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
