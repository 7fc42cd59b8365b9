import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  hasVerdict,
  type ItemStatus,
  STATUS_TEXT_COLORS,
  useStatusStyles,
} from '@/components/games/drag/item-status';
import { AppText } from '@/components/ui/AppText';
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
    maxFontSizeMultiplier: isCompactHeight ? 1 : 1.2,
  };
  const pair = { headword: word.headword, meaning: word.meaning[language] };
  return (
    <Shake errorCount={wrongLineCount} style={[styles.frame, frame]}>
      <Touchable
        testID={`connect-${column}`}
        aria-label={hasVerdict(status) ? t(`games.announcement.${status}`, pair) : text}
        aria-selected={status === 'selected'}
        accessibilityHint={hasVerdict(status) ? undefined : t(`connect.cardHints.${column}`)}
        disabled={hasVerdict(status)}
        onPress={onPress}
        style={[styles.card, styles[column], isTablet && styles.tabletCard, statusStyles[status]]}
      >
        {column === 'word' ? (
          <Headword
            word={word}
            variant="subheading"
            maxFontSize={isTablet ? 28 : 18}
            isCentered
            {...textProps}
          />
        ) : (
          <AppText
            style={isTablet ? styles.tabletText : isCompactHeight && styles.compactText}
            {...textProps}
          >
            {text}
          </AppText>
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
    borderWidth: 1,
    borderBottomWidth: EDGE_HEIGHT_DP,
  },
  word: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  meaning: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  tabletCard: { paddingLeft: SPACING.xl, paddingRight: SPACING.lg },
  compactText: { fontSize: 13, lineHeight: 16 },
  tabletText: { fontSize: 22, lineHeight: 30 },
});
