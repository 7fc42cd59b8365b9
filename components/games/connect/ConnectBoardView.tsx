import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardProps } from '@/components/games/board-props';
import { BoardTitle } from '@/components/games/shared/BoardTitle';
import { DragArea } from '@/components/games/shared/DragArea';
import { NotePanel } from '@/components/games/shared/NotePanel';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/dimensions';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { ConnectBoard, Connection } from '@/lib/games/connect';

import { ConnectCards } from './ConnectCards';

export function ConnectBoardView(props: BoardProps<ConnectBoard, Connection>): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isTablet } = useWindowClass();

  const note = (
    <NotePanel answer={props.board.answers.at(-1)} isExpanded={isLandscape}>
      <BoardTitle text={t('connect.title')} isCentered />
    </NotePanel>
  );
  // The panel that ends the board covers this hint instead of the last row of cards.
  const hint = (
    <View style={[styles.hint, isTablet && styles.tabletHint]}>
      <AppText
        variant={isTablet ? 'body' : 'caption'}
        color="textMuted"
        maxFontSizeMultiplier={1.2}
        isCentered
      >
        {t('connect.hint')}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.board, isLandscape && styles.landscape]}>
      <View style={isLandscape ? styles.side : isTablet && styles.tabletTop}>
        {note}
        {isLandscape && hint}
      </View>
      <DragArea>{(size) => <ConnectCards size={size} {...props} />}</DragArea>
      {!isLandscape && hint}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: SPACING.md },
  landscape: { flexDirection: 'row', gap: SPACING.xl },
  side: { flex: 1, gap: SPACING.md },
  tabletTop: { marginBottom: SPACING.md },
  hint: { minHeight: 64, justifyContent: 'center' },
  tabletHint: { minHeight: 96 },
});
