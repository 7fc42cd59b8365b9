import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { Card } from '@/components/ui/Card';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { Pictogram } from '@/components/ui/Pictogram';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import type { Word } from '@/lib/corpus/types';
import type { Size } from '@/lib/geometry';
import { fitFlipCardFontSize, FLIP_CARD_LINE_HEIGHT_EM } from '@/lib/text/font-size';
import { addStressMark } from '@/lib/text/stress';
import { transliterateWord } from '@/lib/text/transliterate';

interface CardFaceProps {
  word: Word;
  cardSize: Size;
}

interface CardTextProps extends Omit<AppTextProps, 'children' | 'style'> {
  text: string;
  cardSize: Size;
  /** The share of the card's height that the text may take. */
  heightFraction: number;
  /** The largest font size, as a share of the card's shorter side. */
  fontSizeFraction: number;
  style?: TextStyle;
}

const CARD_PADDING_DP = SPACING.lg;

function getShorterSide({ width, height }: Size): number {
  return Math.min(width, height);
}

/** Text whose size follows the card instead of the system setting. */
function CardText({
  text,
  cardSize,
  heightFraction,
  fontSizeFraction,
  style,
  ...textProps
}: CardTextProps): ReactElement {
  const box = {
    width: cardSize.width - 2 * CARD_PADDING_DP,
    height: cardSize.height * heightFraction,
  };
  const fontSize = fitFlipCardFontSize(text, box, getShorterSide(cardSize) * fontSizeFraction);
  return (
    <AppText
      variant="title"
      isCentered
      allowFontScaling={false}
      style={[styles.text, { fontSize, lineHeight: fontSize * FLIP_CARD_LINE_HEIGHT_EM }, style]}
      {...textProps}
    >
      {text}
    </AppText>
  );
}

/** The headword. The word's icon would hint at the meaning, so it is on the other face. */
export function HeadwordFace({ word, cardSize }: CardFaceProps): ReactElement {
  const palette = usePalette();
  const language = useLanguage();
  const era = useCorpus().getEra(word.eraId);
  const ornamentSize = getShorterSide(cardSize) * 0.09;
  const ruleStyle = { width: 2 * ornamentSize, height: 2, backgroundColor: palette.panelBorder };
  return (
    <BarkPanel style={styles.face}>
      <CardText
        text={era.title[language]}
        variant="bodyBold"
        color="rewardText"
        cardSize={cardSize}
        heightFraction={0.1}
        fontSizeFraction={0.055}
      />
      <CardText
        text={addStressMark(word.headword, word.stressIndex)}
        cardSize={cardSize}
        heightFraction={0.46}
        fontSizeFraction={0.34}
      />
      {language === 'en' && (
        <CardText
          text={transliterateWord(word.headword)}
          variant="body"
          color="textMuted"
          cardSize={cardSize}
          heightFraction={0.13}
          fontSizeFraction={0.09}
        />
      )}
      <View style={[styles.ornament, { marginTop: ornamentSize / 3 }]}>
        <View style={ruleStyle} />
        <Pictogram name="triquetra" size={ornamentSize} color={palette.error} />
        <View style={ruleStyle} />
      </View>
    </BarkPanel>
  );
}

export function MeaningFace({ word, cardSize }: CardFaceProps): ReactElement {
  const language = useLanguage();
  const { foreground, container } = usePalette().eras[word.eraId];
  return (
    <Card style={[styles.face, { backgroundColor: container, borderColor: foreground }]}>
      <EraEmblem entry={word} size={Math.round(cardSize.height * 0.23)} isOnTint />
      <CardText
        text={addStressMark(word.headword, word.stressIndex)}
        cardSize={cardSize}
        heightFraction={0.13}
        fontSizeFraction={0.09}
        style={{ color: foreground, marginVertical: cardSize.height * 0.015 }}
      />
      <CardText
        text={word.meaning[language]}
        cardSize={cardSize}
        heightFraction={0.5}
        fontSizeFraction={cardSize.width > cardSize.height ? 0.17 : 0.13}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: CARD_PADDING_DP,
    paddingVertical: 0,
    borderRadius: RADIUS.sheet,
  },
  text: { alignSelf: 'stretch' },
  ornament: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
