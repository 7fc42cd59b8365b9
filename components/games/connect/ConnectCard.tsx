import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FittedMeaning } from '@/components/games/shared/FittedMeaning';
import {
  hasVerdict,
  STATUS_TEXT_COLORS,
  useStatusStyles,
  type ItemStatus,
} from '@/components/games/shared/item-status';
import { Shake } from '@/components/ui/motion/Shake';
import { Touchable } from '@/components/ui/Touchable';
import { Headword } from '@/components/word/Headword';
import { EDGE_HEIGHT_DP, RADIUS, SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useWindowClass } from '@/hooks/useWindowClass';

import type { CardLayout } from './connect-layout';

interface ConnectCardProps {
  card: CardLayout;
  status: ItemStatus;
  wrongLineCount: number;
  onPress: () => void;
}

const BORDER_WIDTH_DP = 1;
/** The wider padding keeps the text clear of the card's port. */
const PHONE_PADDINGS = {
  word: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  meaning: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
};
const TABLET_PADDING = { paddingLeft: SPACING.xl, paddingRight: SPACING.lg };

export function ConnectCard({
  card: { word, column, frame },
  status,
  wrongLineCount,
  onPress,
}: ConnectCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const statusStyles = useStatusStyles();
  const { isTablet, isCompactHeight } = useWindowClass();
  const text = column === 'word' ? word.headword : word.meaning[language];
  const textProps = {
    testID: `connect-${column}-text`,
    color: STATUS_TEXT_COLORS[status],
  };
  const padding = isTablet ? TABLET_PADDING : PHONE_PADDINGS[column];
  const textBox = {
    width: frame.width - padding.paddingLeft - padding.paddingRight - 2 * BORDER_WIDTH_DP,
    height: frame.height - EDGE_HEIGHT_DP - BORDER_WIDTH_DP,
  };
  const phoneFontSize = isCompactHeight ? 13 : 15;
  const pair = { headword: word.headword, meaning: word.meaning[language] };
  return (
    <Shake errorCount={wrongLineCount} style={[styles.frame, frame]}>
      <Touchable
        testID={`connect-${column}`}
        aria-label={hasVerdict(status) ? t(`games.announcement.${status}`, pair) : text}
        accessibilityLanguage={column === 'word' && !hasVerdict(status) ? 'ru' : undefined}
        aria-selected={status === 'selected'}
        accessibilityHint={hasVerdict(status) ? undefined : t(`connect.cardHints.${column}`)}
        disabled={hasVerdict(status)}
        onPress={onPress}
        style={[styles.card, padding, statusStyles[status]]}
      >
        {column === 'word' ? (
          <Headword
            word={word}
            variant="subheading"
            maxFontSize={isTablet ? 28 : 18}
            maxFontSizeMultiplier={isCompactHeight ? 1 : 1.5}
            isCentered
            {...textProps}
          />
        ) : (
          <FittedMeaning
            word={word}
            box={textBox}
            maxFontSize={isTablet ? 22 : phoneFontSize}
            {...textProps}
          />
        )}
      </Touchable>
    </Shake>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  card: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: BORDER_WIDTH_DP,
    borderBottomWidth: EDGE_HEIGHT_DP,
  },
});
