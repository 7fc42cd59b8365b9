import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Headword } from '@/components/word/Headword';
import { SourceLine } from '@/components/word/SourceLine';
import { SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useWindowClass } from '@/hooks/useWindowClass';
import { splitCitation } from '@/lib/corpus/citation';
import type { Example, Word } from '@/lib/corpus/types';
import type { QuizQuestion } from '@/lib/games/quiz';

interface QuizPromptProps {
  word: Word;
  question: QuizQuestion;
}

function replaceWordForm(example: Example, replacement: string): string {
  return splitCitation(example)
    .map(({ text, isWordForm }) => (isWordForm ? replacement : text))
    .join('');
}

export function QuizPrompt({ word, question }: QuizPromptProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isTablet } = useWindowClass();
  const textStyle = [styles.text, isTablet && styles.tabletText];
  return (
    <BarkPanel testID="quiz-prompt" style={styles.panel}>
      <SectionHeading isCentered>{t(`quiz.questions.${question.type}`)}</SectionHeading>
      {question.type === 'word-to-meaning' && (
        <Headword
          testID="quiz-headword"
          word={word}
          variant="display"
          maxFontSize={isTablet ? 72 : undefined}
          isCentered
        />
      )}
      {question.type === 'meaning-to-word' && (
        <AppText variant="lead" isCentered style={textStyle}>
          {word.meaning[language]}
        </AppText>
      )}
      {question.type === 'citation-to-word' ? (
        <>
          <AppText
            variant="reading"
            isCentered
            accessibilityLanguage="ru"
            aria-label={replaceWordForm(question.example, t('quiz.blank'))}
            style={textStyle}
          >
            {replaceWordForm(question.example, '_______')}
          </AppText>
          <SourceLine sourceId={question.example.sourceId} isCentered />
        </>
      ) : (
        <AppText variant="caption" color="textMuted" isCentered>
          {t(`common.partsOfSpeech.${word.partOfSpeech}`)}
        </AppText>
      )}
    </BarkPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center' },
  text: { marginVertical: SPACING.md },
  tabletText: { fontSize: 28, lineHeight: 42 },
});
