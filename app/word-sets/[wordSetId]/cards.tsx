import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FlipCardsScreen } from '@/components/word-sets/cards/FlipCardsScreen';
import { WordSetGate } from '@/components/word-sets/WordSetGate';

export default function FlipCardsRoute(): ReactElement {
  const { wordSetId } = useLocalSearchParams<{ wordSetId: string }>();
  return <WordSetGate wordSetId={wordSetId} component={FlipCardsScreen} />;
}
