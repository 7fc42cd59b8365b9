import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Disc } from '@/components/ui/Disc';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { Pictogram } from '@/components/ui/Pictogram';
import { InlineHeadword } from '@/components/word/InlineHeadword';
import { SPACING } from '@/constants/dimensions';
import { type PromptSize, usePromptSize } from '@/hooks/games/usePromptSize';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { GameType } from '@/lib/corpus/types';
import type { RoundOutcome } from '@/lib/games/session-summary';
import { XP_REWARDS } from '@/lib/progress/xp';
import { getFirstSentence } from '@/lib/text/sentences';

import { FeedbackPanel, type FeedbackPanelProps } from './FeedbackPanel';

interface RoundFeedbackPanelProps extends Pick<FeedbackPanelProps, 'onLayout'> {
  outcome: RoundOutcome;
  gameType: GameType;
  onContinue: () => void;
}

const DISC_SIZES_DP: Record<PromptSize, number> = { small: 44, medium: 52, large: 72 };

function getOutcomeKey(outcome: RoundOutcome): 'learned' | 'collected' | 'correct' | 'wrong' {
  if (outcome.isNewlyLearned) {
    return 'learned';
  }
  if (outcome.isNewlyCollected) {
    return 'collected';
  }
  return outcome.isCorrect ? 'correct' : 'wrong';
}

/** Teaches the word of the round that just ended: its icon, meaning and one line of history. */
export function RoundFeedbackPanel({
  outcome,
  gameType,
  onContinue,
  onLayout,
}: RoundFeedbackPanelProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const { isLandscape, isCompactHeight } = useWindowClass();
  const promptSize = usePromptSize();
  const isLarge = promptSize === 'large';
  const discSize = DISC_SIZES_DP[promptSize];
  const { word, isCorrect } = outcome;
  const era = useCorpus().getEra(word.eraId);
  const verdict = isCorrect ? 'correct' : 'wrong';
  const color = isCorrect ? 'primary' : 'error';
  return (
    <FeedbackPanel
      color={isCorrect ? 'primaryContainer' : 'errorContainer'}
      isHalfWidth={isLandscape}
      onLayout={onLayout}
      style={isLandscape && isCompactHeight ? styles.fullHeightPanel : styles.panel}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Disc size={discSize} color={palette.surface}>
            <Pictogram name={word.icon} size={discSize * 0.65} color={palette[color]} />
          </Disc>
          <View style={styles.verdict}>
            <FocusedHeading
              variant={isLarge ? 'title' : 'heading'}
              color={color}
              aria-label={t(`games.announcement.${verdict}`, {
                headword: word.headword,
                meaning: word.meaning[language],
              })}
            >
              {t(`games.verdict.${verdict}`)}
            </FocusedHeading>
            <AppText
              variant={isLarge ? 'body' : 'caption'}
              color="textMuted"
              maxFontSizeMultiplier={1.3}
            >
              {gameType === 'timeline'
                ? t('games.outcome.era', { era: era.title[language] })
                : t(`games.outcome.${getOutcomeKey(outcome)}`)}
            </AppText>
          </View>
          {isCorrect && (
            <Badge
              icon={Sparkles}
              text={`+${XP_REWARDS.correctAnswer}`}
              label={t('common.xpGain', { xp: XP_REWARDS.correctAnswer })}
            />
          )}
        </View>
        <AppText variant={isLarge ? 'heading' : 'subheading'}>
          <InlineHeadword word={word} />
          <AppText
            variant="bodyBold"
            isNested
            style={isLarge && styles.largeMeaning}
          >{` — ${word.meaning[language]}`}</AppText>
        </AppText>
        <AppText
          variant={isLarge ? 'lead' : 'reading'}
          style={!isLarge && historyStyles[promptSize]}
        >
          {getFirstSentence(word.context[language])}
        </AppText>
      </ScrollView>
      <Button
        label={t('games.continue')}
        variant={isCorrect ? 'primary' : 'destructive'}
        isCompact={promptSize === 'small'}
        onPress={onContinue}
      />
    </FeedbackPanel>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '64%' },
  fullHeightPanel: { flexGrow: 1 },
  content: { gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  verdict: { flex: 1 },
  largeMeaning: { fontSize: 20 },
});

const historyStyles = StyleSheet.create({
  small: { fontSize: 14, lineHeight: 20 },
  medium: { fontSize: 15, lineHeight: 22 },
});
