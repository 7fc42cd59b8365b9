import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WordDetailScreen } from '@/components/word-detail/WordDetailScreen';

export default function WordRoute(): ReactElement {
  const { wordId } = useLocalSearchParams<{ wordId: string }>();
  return <WordDetailScreen key={wordId} wordId={wordId} />;
}
