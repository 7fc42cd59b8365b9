import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useProgress } from '@/hooks/useProgress';
import type { WordSet } from '@/lib/progress/types';
import { findWordSet } from '@/lib/word-sets/word-set-rules';

export interface WordSetProps {
  wordSet: WordSet;
}

interface WordSetGateProps {
  wordSetId: string;
  component: ComponentType<WordSetProps>;
}

/** Renders `component` with the set `wordSetId`, or a notice if that set has been deleted. */
export function WordSetGate({ wordSetId, component: Component }: WordSetGateProps): ReactElement {
  const { t } = useTranslation();
  const wordSet = useProgress((progress) => findWordSet(progress, wordSetId));
  if (wordSet) {
    return <Component wordSet={wordSet} />;
  }
  return (
    <Screen footer={<Button label={t('common.back')} onPress={() => router.back()} />}>
      <StateView
        pictogram="scroll-unfurled"
        title={t('sets.deleted.title')}
        message={t('sets.deleted.message')}
      />
    </Screen>
  );
}
