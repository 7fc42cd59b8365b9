import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CompletionScreen } from '@/components/story/completion/CompletionScreen';

export default function ChapterCompleteRoute(): ReactElement {
  const { chapterId } = useLocalSearchParams<{ chapterId: string }>();
  return <CompletionScreen chapterId={chapterId} />;
}
