import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Disc } from '@/components/ui/Disc';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { Entrance } from '@/components/ui/motion/Entrance';
import { SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { PairsBoard } from '@/lib/games/pairs';

interface PairsProgressRowProps {
  board: PairsBoard;
}

/**
 * The icons of the matched words and the move count. It is tall enough that the panel which ends
 * the board covers this row and no card.
 */
export function PairsProgressRow({ board }: PairsProgressRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet, isCompactHeight } = useWindowClass();
  const phoneEmblemSize = isCompactHeight ? 30 : 38;
  const emblemSize = isTablet ? 56 : phoneEmblemSize;
  return (
    <View style={[styles.row, isCompactHeight && styles.compactRow, isTablet && styles.tabletRow]}>
      {board.words.map((_word, answerIndex) => {
        const answer = board.answers[answerIndex];
        return answer ? (
          <Entrance key={answerIndex} effect="zoom">
            <EraEmblem entry={answer.word} size={emblemSize} />
          </Entrance>
        ) : (
          <Disc key={answerIndex} size={emblemSize} color="transparent" style={styles.emptyDisc} />
        );
      })}
      <View style={styles.texts}>
        <AppText
          variant={isTablet ? 'button' : 'captionBold'}
          color="textMuted"
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {t('pairs.moves', { count: board.moveCount })}
        </AppText>
        {board.answers.at(-1)?.isCorrect === false && (
          <AppText
            variant={isTablet ? 'body' : 'footnote'}
            color="error"
            maxFontSizeMultiplier={1.3}
            style={styles.text}
          >
            {t('pairs.foundAfterMiss')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { minHeight: 72, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  compactRow: { minHeight: 60 },
  tabletRow: { minHeight: 96, gap: SPACING.sm },
  emptyDisc: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: palette.panelBorder },
  texts: { flex: 1 },
  text: { textAlign: 'right' },
}));
