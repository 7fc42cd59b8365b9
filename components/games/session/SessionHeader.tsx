import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { InstructionsSheet } from '@/components/ui/overlay/InstructionsSheet';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/dimensions';
import type { GameSession } from '@/lib/progress/types';

interface SessionHeaderProps {
  session: GameSession;
  answerCount: number;
}

export function SessionHeader({
  session: { gameType, rounds },
  answerCount,
}: SessionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <View style={styles.row}>
      <IconButton
        icon={X}
        label={t('games.closeGame')}
        color="textMuted"
        onPress={() => router.back()}
      />
      <ProgressBar
        fraction={answerCount / rounds}
        label={t('games.progress')}
        color="primary"
        style={styles.bar}
      />
      <AppText
        variant="captionBold"
        color="textMuted"
        maxFontSizeMultiplier={1.3}
      >{`${answerCount} / ${rounds}`}</AppText>
      <IconButton
        icon={CircleQuestionMark}
        label={t('common.howToPlay')}
        color="textMuted"
        onPress={() => setIsHelpOpen(true)}
      />
      {isHelpOpen && (
        <InstructionsSheet
          title={t(`games.names.${gameType}`)}
          steps={t(`games.instructions.${gameType}`, { returnObjects: true })}
          onClose={() => setIsHelpOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  bar: { flex: 1, marginLeft: SPACING.xs, marginRight: SPACING.md },
});
