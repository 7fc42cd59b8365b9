import PersonStanding from 'lucide-react-native/icons/person-standing';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';

const NOTICES = [
  { textKey: 'hunt.start.notice', Icon: PersonStanding },
  { textKey: 'hunt.start.privacy', Icon: ShieldCheck },
] as const;

/** What the user must know before the camera starts: stand still, and nothing is recorded. */
export function HuntNotices(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.panel}>
      {NOTICES.map(({ textKey, Icon }) => (
        <View key={textKey} style={styles.notice}>
          <Icon size={22} color={palette.rewardText} />
          <AppText variant="caption" style={styles.text}>
            {t(textKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.rewardContainer,
  },
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
}));
