import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { useCurrentChapter } from '@/hooks/story/useCurrentChapter';
import { useCorpus } from '@/hooks/useProgress';
import type { Chapter, EraId } from '@/lib/corpus/types';

import { ChapterCard } from './ChapterCard';

interface ChapterListProps {
  eraId: EraId;
  /** Halves the cards' width. The parent must be a wrapping row. */
  hasTwoColumns?: boolean;
  onCurrentChapterLayout: (event: LayoutChangeEvent) => void;
  onLockedPress: (chapter: Chapter) => void;
}

/** Renders an era's chapters without a wrapper, so their positions are relative to the parent. */
export function ChapterList({
  eraId,
  hasTwoColumns = false,
  onCurrentChapterLayout,
  onLockedPress,
}: ChapterListProps): ReactElement[] {
  const currentChapter = useCurrentChapter();
  const eraChapters = useCorpus().getEraChapters(eraId);
  return eraChapters.map((chapter) => {
    const isCurrent = chapter === currentChapter;
    // The key changes when a chapter becomes current, because only a new view reports its layout.
    return (
      <View
        key={`${chapter.id}-${isCurrent}`}
        onLayout={isCurrent ? onCurrentChapterLayout : undefined}
        style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}
      >
        <ChapterCard chapter={chapter} onLockedPress={onLockedPress} />
      </View>
    );
  });
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' }, halfWidth: { width: '49.2%' } });
