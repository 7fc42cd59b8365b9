import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BoardViewProps } from '@/components/games/board-props';
import { DragArea } from '@/components/games/shared/DragArea';
import { MAX_READING_WIDTH_DP } from '@/constants/dimensions';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { WordSearchAction, WordSearchBoard } from '@/lib/games/wordsearch/definition';

import { WordSearchContent } from './WordSearchContent';

export function WordSearchBoardView(
  props: BoardViewProps<WordSearchBoard, WordSearchAction>,
): ReactElement {
  const { isLandscape } = useWindowClass();
  return (
    <DragArea style={!isLandscape && styles.portrait}>
      {(size) => <WordSearchContent size={size} {...props} />}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  portrait: { width: '100%', maxWidth: MAX_READING_WIDTH_DP, alignSelf: 'center' },
});
