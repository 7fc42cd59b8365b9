import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WordSetScreen } from '@/components/word-sets/WordSetScreen';
import { WordSetGate } from '@/components/word-sets/WordSetGate';

export default function WordSetRoute(): ReactElement {
  const { wordSetId } = useLocalSearchParams<{ wordSetId: string }>();
  return <WordSetGate wordSetId={wordSetId} component={WordSetScreen} />;
}
