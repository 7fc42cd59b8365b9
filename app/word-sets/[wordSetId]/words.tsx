import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WordPickerScreen } from '@/components/word-sets/picker/WordPickerScreen';
import { WordSetGate } from '@/components/word-sets/WordSetGate';

export default function WordPickerRoute(): ReactElement {
  const { wordSetId } = useLocalSearchParams<{ wordSetId: string }>();
  return <WordSetGate wordSetId={wordSetId} component={WordPickerScreen} />;
}
