import EqualNot from 'lucide-react-native/icons/equal-not';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedMeaning } from '@/components/games/shared/FittedMeaning';
import {
  hasVerdict,
  STATUS_TEXT_COLORS,
  useStatusStyles,
  type ItemStatus,
} from '@/components/games/shared/item-status';
import { VerdictMark } from '@/components/games/shared/VerdictMark';
import { Disc } from '@/components/ui/Disc';
import { Entrance } from '@/components/ui/motion/Entrance';
import { Pictogram } from '@/components/ui/Pictogram';
import { Headword } from '@/components/word/Headword';
import { EDGE_HEIGHT_DP, RADIUS, SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';
import type { CardStatus, PairsCard } from '@/lib/games/pairs';
import type { Size } from '@/lib/geometry';

import { CARD_BORDER_DP, getCardPadding, getTextBoxSize } from './pairs-layout';

export interface PairsCardFaceProps {
  card: PairsCard;
  status: CardStatus;
  size: Size;
}

interface ContentProps {
  word: Word;
  status: ItemStatus;
  size: Size;
}

/** A lower card has room for neither the word's icon nor enlarged text. */
const TALL_CARD_HEIGHT_DP = 88;

/** The face of a `hidden` card is visible only while the card turns back. */
const ITEM_STATUSES: Record<CardStatus, ItemStatus> = {
  hidden: 'idle',
  selected: 'selected',
  mismatched: 'selected',
  correct: 'correct',
  wrong: 'wrong',
};

function HeadwordContent({ word, status, size }: ContentProps): ReactElement {
  const palette = usePalette();
  const { isTablet } = useWindowClass();
  const color = STATUS_TEXT_COLORS[status];
  const isTall = size.height >= TALL_CARD_HEIGHT_DP;
  return (
    <>
      {hasVerdict(status) && isTall && (
        <Entrance effect="zoom">
          <Pictogram name={word.icon} size={Math.round(size.height * 0.3)} color={palette[color]} />
        </Entrance>
      )}
      <Headword
        word={word}
        variant="subheading"
        color={color}
        maxFontSize={isTablet ? 26 : undefined}
        maxFontSizeMultiplier={isTall ? 1.3 : 1}
        isCentered
      />
    </>
  );
}

function MeaningContent({ word, status, size }: ContentProps): ReactElement {
  const { isTablet } = useWindowClass();
  return (
    <FittedMeaning
      word={word}
      box={getTextBoxSize(size)}
      maxFontSize={isTablet ? 21 : 15}
      color={STATUS_TEXT_COLORS[status]}
      isCentered
    />
  );
}

/** The side of a card with its text. A corner mark shows a verdict or a mismatch without colour. */
export function PairsCardFace({ card, status, size }: PairsCardFaceProps): ReactElement {
  const palette = usePalette();
  const statusStyles = useStatusStyles();
  const itemStatus = ITEM_STATUSES[status];
  const markSize = size.height >= TALL_CARD_HEIGHT_DP ? 22 : 16;
  const Content = card.content === 'headword' ? HeadwordContent : MeaningContent;
  return (
    <View
      style={[
        styles.face,
        statusStyles[itemStatus],
        { paddingHorizontal: getCardPadding(size.width) },
      ]}
    >
      <Content word={card.word} status={itemStatus} size={size} />
      {hasVerdict(itemStatus) && (
        <VerdictMark isCorrect={status === 'correct'} size={markSize} style={styles.mark} />
      )}
      {status === 'mismatched' && (
        <Entrance effect="zoom" style={styles.mark}>
          <Disc size={markSize} color={palette.reward}>
            <EqualNot size={markSize * 0.7} strokeWidth={3} color={palette.onReward} />
          </Disc>
        </Entrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: CARD_BORDER_DP,
    borderBottomWidth: EDGE_HEIGHT_DP,
  },
  mark: { position: 'absolute', top: -5, right: -5 },
});
