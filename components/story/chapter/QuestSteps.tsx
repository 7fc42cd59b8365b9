import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GAME_ICONS } from '@/components/game-launcher/game-icons';
import { openGame } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/dimensions';
import type { ColorToken } from '@/constants/palette';
import { useQuestSteps } from '@/hooks/story/useQuestSteps';
import { useAppearance, usePalette } from '@/hooks/useAppearance';
import type { Chapter } from '@/lib/corpus/types';
import type { QuestStep, StepStatus } from '@/lib/story/story-progress';

interface QuestStepsProps {
  chapter: Chapter;
}

/** At a font scale of 1. */
const MIN_STEP_WIDTH_DP = 64;

const STEP_COLORS: Record<StepStatus, Record<'disc' | 'icon' | 'text', ColorToken>> = {
  done: { disc: 'primary', icon: 'onPrimary', text: 'primary' },
  current: { disc: 'secondary', icon: 'onPrimary', text: 'secondary' },
  locked: { disc: 'background', icon: 'textMuted', text: 'textMuted' },
};

function QuestButton({ quest, status }: QuestStep): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useAppearance();
  const colors = STEP_COLORS[status];
  const Icon = status === 'done' ? Check : GAME_ICONS[quest.gameType];
  const game = t(`games.names.${quest.gameType}`);
  const statusText = t(`story.chapter.questStatuses.${status}`);
  return (
    <Touchable
      aria-label={t('story.chapter.questLabel', { order: quest.order, game, status: statusText })}
      disabled={status === 'locked'}
      pressedScale={0.92}
      onPress={() => openGame({ origin: 'quest', questId: quest.id })}
      style={[styles.step, { flexBasis: MIN_STEP_WIDTH_DP * fontScale }]}
    >
      <Disc size={46} color={palette[colors.disc]} style={styles.disc}>
        <Icon size={22} color={palette[colors.icon]} />
      </Disc>
      <AppText variant="footnoteBold" isCentered>
        {game}
      </AppText>
      <AppText variant="footnote" color={colors.text} isCentered>
        {statusText}
      </AppText>
    </Touchable>
  );
}

/** A chapter's quests in order. The current quest and the done ones can be played. */
export function QuestSteps({ chapter }: QuestStepsProps): ReactElement {
  const { t } = useTranslation();
  const { steps } = useQuestSteps(chapter);
  return (
    <Section title={t('story.chapter.quests')}>
      <Card style={styles.card}>
        {steps.map((step) => (
          <QuestButton key={step.quest.id} {...step} />
        ))}
      </Card>
      {steps.some((step) => step.status === 'done') && (
        <AppText variant="footnote" color="textMuted" isCentered>
          {t('story.chapter.replayHint')}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  step: { flexGrow: 1, alignItems: 'center' },
  disc: { marginBottom: SPACING.xs },
});
