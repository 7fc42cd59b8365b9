import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createArchStyle } from '@/components/ui/arch-style';
import { Entrance } from '@/components/ui/motion/Entrance';
import { Pictogram } from '@/components/ui/Pictogram';
import { Headword } from '@/components/word/Headword';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';

export interface WordHeroProps {
  word: Word;
  archHeight: number;
}

/** The word's icon in an arch, above its headword, meaning, part of speech and era. */
export function WordHero({ word, archHeight }: WordHeroProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { isCompactHeight } = useWindowClass();
  const { foreground } = usePalette().eras[word.eraId];
  const era = useCorpus().getEra(word.eraId);
  const archStyle = createArchStyle(Math.round(archHeight * 0.93), RADIUS.button);
  return (
    <View style={styles.hero}>
      <Entrance effect="zoom" style={[styles.arch, archStyle, { height: archHeight }]}>
        <Pictogram name={word.icon} size={Math.round(archHeight * 0.6)} color={foreground} />
      </Entrance>
      <Headword
        word={word}
        role="heading"
        variant="display"
        maxFontSize={isCompactHeight ? 34 : undefined}
        isCentered
      />
      <AppText
        variant={isCompactHeight ? 'reading' : 'lead'}
        maxFontSizeMultiplier={1.6}
        isCentered
      >
        {word.meaning[language]}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.6}
        isCentered
        style={styles.caption}
      >
        {`${t(`common.partsOfSpeech.${word.partOfSpeech}`)} · ${era.title[language]}`}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  hero: { paddingHorizontal: SPACING.lg },
  arch: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.sm,
    borderWidth: 2,
    borderColor: palette.reward,
    backgroundColor: palette.surface,
  },
  caption: { marginTop: SPACING.xs },
}));
