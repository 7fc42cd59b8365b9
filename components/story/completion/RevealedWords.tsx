import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openWord } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { createArchStyle } from '@/components/ui/arch-style';
import { Card } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/motion/Entrance';
import { Pictogram } from '@/components/ui/Pictogram';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { LONG_DURATION_MS } from '@/constants/motion';
import type { EraColors } from '@/constants/palette';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';
import { addStressMark } from '@/lib/text/stress';
import { transliterateWord } from '@/lib/text/transliterate';

interface RevealedWordsProps {
  words: readonly Word[];
}

const REVEAL_INTERVAL_MS = 220;

function ArchedIcon({ icon, colors }: { icon: string; colors: EraColors }): ReactElement {
  const size = useWindowClass().isTablet ? 84 : 60;
  const shape = { ...createArchStyle(size, RADIUS.key), height: size };
  return (
    <View style={[styles.arch, shape, { backgroundColor: colors.container }]}>
      <Pictogram name={icon} size={size * 0.64} color={colors.foreground} />
    </View>
  );
}

function RevealedWord({ word, delayMs }: { word: Word; delayMs: number }): ReactElement {
  const palette = usePalette();
  const language = useLanguage();
  const { isTablet } = useWindowClass();
  return (
    <Touchable
      aria-label={`${word.headword}, ${word.meaning[language]}`}
      pressedScale={0.92}
      onPress={() => openWord(word.id)}
      style={styles.word}
    >
      <View>
        <ArchedIcon
          icon={word.icon}
          colors={{ container: palette.background, foreground: palette.panelBorder }}
        />
        <Entrance
          testID="word-reveal"
          effect="fade"
          delayMs={delayMs}
          style={StyleSheet.absoluteFill}
        >
          <ArchedIcon icon={word.icon} colors={palette.eras[word.eraId]} />
        </Entrance>
      </View>
      <Entrance effect="zoom" delayMs={delayMs}>
        <AppText variant="subheading" isCentered style={!isTablet && styles.phoneHeadword}>
          {addStressMark(word.headword, word.stressIndex)}
        </AppText>
        {language === 'en' && (
          <AppText variant="footnote" color="textMuted" isCentered>
            {transliterateWord(word.headword)}
          </AppText>
        )}
      </Entrance>
    </Touchable>
  );
}

/** Silhouettes that fill with colour one by one. Each opens its word's detail. */
export function RevealedWords({ words }: RevealedWordsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('story.completion.revealedWords')}>
      <Card style={styles.card}>
        {words.map((word, index) => (
          <RevealedWord
            key={word.id}
            word={word}
            delayMs={LONG_DURATION_MS + index * REVEAL_INTERVAL_MS}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  word: { minWidth: '23%', alignItems: 'center', gap: 2, paddingHorizontal: SPACING.xs },
  arch: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
  },
  phoneHeadword: { fontSize: 14, lineHeight: 20 },
});
