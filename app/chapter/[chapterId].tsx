import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChapterScreen } from '@/components/story/chapter/ChapterScreen';

export default function ChapterRoute(): ReactElement {
  const { chapterId } = useLocalSearchParams<{ chapterId: string }>();
  // The next chapter reuses this route; the key resets the scroll position.
  return <ChapterScreen key={chapterId} chapterId={chapterId} />;
}
