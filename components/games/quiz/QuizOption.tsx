import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Shake } from '@/components/ui/motion/Shake';
import { Touchable } from '@/components/ui/Touchable';
import { InlineHeadword } from '@/components/word/InlineHeadword';
import { EDGE_HEIGHT_DP, RADIUS, SPACING } from '@/constants/dimensions';
import type { ColorToken } from '@/constants/palette';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';

export type QuizOptionStatus = 'selectable' | 'correct' | 'wrong' | 'unselected';

interface QuizOptionProps {
  word: Word;
  /** Shows the word's meaning instead of its headword. */
  showsMeaning: boolean;
  status: QuizOptionStatus;
  onPress: () => void;
}

const TEXT_COLORS: Record<QuizOptionStatus, ColorToken> = {
  selectable: 'text',
  correct: 'primary',
  wrong: 'error',
  unselected: 'textMuted',
};

export function QuizOption({ word, showsMeaning, status, onPress }: QuizOptionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const palette = usePalette();
  const { isTablet } = useWindowClass();
  const text = showsMeaning ? word.meaning[language] : word.headword;
  const isMarked = status === 'correct' || status === 'wrong';
  return (
    <Shake errorCount={Number(status === 'wrong')}>
      <Touchable
        testID="quiz-option"
        aria-label={isMarked ? t(`quiz.options.${status}`, { text }) : text}
        disabled={status !== 'selectable'}
        onPress={onPress}
        style={[styles.option, isTablet && styles.tabletOption, isMarked && styles[status]]}
      >
        <AppText
          variant={showsMeaning ? 'body' : 'subheading'}
          color={TEXT_COLORS[status]}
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

const useStyles = createStyleHook((palette) => ({
  option: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderBottomWidth: EDGE_HEIGHT_DP,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  tabletOption: { minHeight: 88, paddingHorizontal: SPACING.xl },
  correct: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
  wrong: { borderColor: palette.error, backgroundColor: palette.errorContainer },
  text: { flex: 1 },
  tabletText: { fontSize: 22, lineHeight: 30 },
}));
