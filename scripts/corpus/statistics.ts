import { ERA_IDS } from '@/lib/corpus/types';

import type { ChapterFile } from './schemas';

interface Statistics {
  chapters: number;
  words: number;
  examples: number;
  nonNounPercent: number;
  timelineEligible: number;
}

function summarizeChapters(chapters: ChapterFile[]): Statistics {
  const words = chapters.flatMap((chapter) => chapter.words);
  const nonNounCount = words.filter((word) => word.partOfSpeech !== 'noun').length;
  return {
    chapters: chapters.length,
    words: words.length,
    examples: words.flatMap((word) => word.examples).length,
    nonNounPercent: words.length === 0 ? 0 : Math.round((100 * nonNounCount) / words.length),
    timelineEligible: words.filter((word) => word.isTimelineEligible).length,
  };
}

/** Returns one row of counts for each era id, and a `total` row. */
export function computeStatistics(chapters: ChapterFile[]): Record<string, Statistics> {
  const rows: Record<string, Statistics> = {};
  for (const eraId of ERA_IDS) {
    rows[eraId] = summarizeChapters(chapters.filter((chapter) => chapter.eraId === eraId));
  }
  return { ...rows, total: summarizeChapters(chapters) };
}
