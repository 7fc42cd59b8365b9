import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  hasVerdict,
  STATUS_TEXT_COLORS,
  useStatusStyles,
  type ItemStatus,
} from '@/components/games/shared/item-status';
import { AppText } from '@/components/ui/AppText';
import { Shake } from '@/components/ui/motion/Shake';
import { Touchable } from '@/components/ui/Touchable';
import { InlineHeadword } from '@/components/word/InlineHeadword';
import { EDGE_HEIGHT_DP, RADIUS, SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';

interface QuizOptionProps {
  word: Word;
  /** Shows the word's meaning instead of its headword. */
  showsMeaning: boolean;
  status: ItemStatus;
  isDisabled: boolean;
  onPress: () => void;
}

export function QuizOption({
  word,
  showsMeaning,
  status,
  isDisabled,
  onPress,
}: QuizOptionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const statusStyles = useStatusStyles();
  const palette = usePalette();
  const { isTablet } = useWindowClass();
  const text = showsMeaning ? word.meaning[language] : word.headword;
  const color = isDisabled && !hasVerdict(status) ? 'textMuted' : STATUS_TEXT_COLORS[status];
  return (
    <Shake errorCount={Number(status === 'wrong')} style={styles.frame}>
      <Touchable
        testID="quiz-option"
        aria-label={hasVerdict(status) ? t(`games.options.${status}`, { text }) : text}
        accessibilityLanguage={showsMeaning || hasVerdict(status) ? undefined : 'ru'}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.option, isTablet && styles.tabletOption, statusStyles[status]]}
      >
        <AppText
          variant={showsMeaning ? 'body' : 'subheading'}
          color={color}
          style={[styles.text, isTablet && styles.tabletText]}
        >
          {showsMeaning ? text : <InlineHeadword word={word} />}
        </AppText>
        {status === 'correct' && <CircleCheck size={24} color={palette.primary} />}
        {status === 'wrong' && <CircleX size={24} color={palette.error} />}
      </Touchable>
    </Shake>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  option: {
    flexGrow: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderBottomWidth: EDGE_HEIGHT_DP,
  },
  tabletOption: { minHeight: 72, paddingHorizontal: SPACING.xl },
  text: { flex: 1 },
  tabletText: { fontSize: 24, lineHeight: 34 },
});
