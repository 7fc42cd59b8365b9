import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { SourceLine } from '@/components/word/SourceLine';
import { SPACING } from '@/constants/dimensions';
import { FONT_FAMILIES } from '@/constants/typography';
import { useLanguage } from '@/hooks/useLanguage';
import { splitCitation } from '@/lib/corpus/citation';
import type { Example } from '@/lib/corpus/types';

interface CitationPanelProps {
  example: Example;
}

const VERSE_LINE_SEPARATOR = ' / ';

/** A citation with the word highlighted, its translation if there is one, and its source. */
export function CitationPanel({ example }: CitationPanelProps): ReactElement {
  const translation = example.translation[useLanguage()];
  return (
    <BarkPanel style={styles.panel}>
      <AppText variant="reading" accessibilityLanguage="ru">
        {splitCitation(example).map(({ text, isWordForm }, index) =>
          isWordForm ? (
            <AppText key={index} variant="reading" color="error" isNested style={styles.wordForm}>
              {text}
            </AppText>
          ) : (
            text.replaceAll(VERSE_LINE_SEPARATOR, '\n')
          ),
        )}
      </AppText>
      {translation !== undefined && <AppText color="textMuted">{translation}</AppText>}
      <SourceLine sourceId={example.sourceId} />
    </BarkPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  wordForm: { fontFamily: FONT_FAMILIES.serifBold },
});
