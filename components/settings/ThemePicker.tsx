import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Disc } from '@/components/ui/Disc';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';
import { useSetting } from '@/hooks/useSetting';
import type { ThemePreference } from '@/lib/progress/types';

import { ThemePreview } from './ThemePreview';

const THEME_OPTIONS: ThemePreference[] = ['system', 'light', 'dark'];

export function ThemePicker(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [theme, saveTheme] = useSetting('theme');
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="bodyBold">
        {t('settings.theme.title')}
      </AppText>
      <View role="radiogroup" style={styles.options}>
        {THEME_OPTIONS.map((option) => {
          const isSelected = option === theme;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => saveTheme(option)}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                {option !== 'dark' && <ThemePreview themeName="light" />}
                {option !== 'light' && <ThemePreview themeName="dark" />}
              </View>
              {isSelected && (
                <Disc size={20} color={palette.primary} style={styles.checkMark}>
                  <Check size={13} strokeWidth={3} color={palette.onPrimary} />
                </Disc>
              )}
              <AppText
                variant="captionBold"
                color={isSelected ? 'primary' : 'textMuted'}
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {t(`settings.theme.${option}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  options: { flexDirection: 'row', gap: SPACING.md },
  option: { flex: 1, gap: SPACING.xs },
  frame: {
    width: '100%',
    aspectRatio: 1.5,
    flexDirection: 'row',
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: palette.border,
    overflow: 'hidden',
  },
  selectedFrame: { borderColor: palette.primary },
  checkMark: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs },
}));
