import type { CorpusIndex } from '@/lib/corpus/corpus-index';
import type { Chapter, Era } from '@/lib/corpus/types';

export function findPreviousEra({ eras }: CorpusIndex, era: Era): Era | undefined {
  return eras[eras.indexOf(era) - 1];
}

/** Returns the preceding chapter in story order, which may belong to the previous era. */
export function findPreviousChapter(
  { chapters }: CorpusIndex,
  chapter: Chapter,
): Chapter | undefined {
  return chapters[chapters.indexOf(chapter) - 1];
}

/** Returns the following chapter in story order, which may belong to the next era. */
export function findNextChapter({ chapters }: CorpusIndex, chapter: Chapter): Chapter | undefined {
  return chapters[chapters.indexOf(chapter) + 1];
}
