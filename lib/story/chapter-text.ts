import { parseContextText, type TextSegment } from '@/lib/corpus/context-text';
import type { CorpusIndex } from '@/lib/corpus/corpus-index';
import { addStressMark } from '@/lib/text/stress';

interface ChapterText {
  storyParagraphs: TextSegment[][];
  /** The closing paragraph, which states the historical facts. */
  historyParagraph: TextSegment[];
}

/** Inflection can move the stress, so only a form that equals the headword is marked. */
function markLinkStress(segment: TextSegment, corpus: CorpusIndex): TextSegment {
  if (segment.wordId === undefined) {
    return segment;
  }
  const { headword, stressIndex } = corpus.getWord(segment.wordId);
  return segment.text.toLowerCase() === headword
    ? { ...segment, text: addStressMark(segment.text, stressIndex) }
    : segment;
}

/** Parses `contextText` for display: adds stress marks and separates the closing paragraph. */
export function prepareChapterText(contextText: string, corpus: CorpusIndex): ChapterText {
  const paragraphs = parseContextText(contextText).map((segments) =>
    segments.map((segment) => markLinkStress(segment, corpus)),
  );
  return { storyParagraphs: paragraphs.slice(0, -1), historyParagraph: paragraphs.at(-1) ?? [] };
}

/** Separates the first letter of a paragraph from its remaining `segments`. */
export function splitInitial(segments: readonly TextSegment[]): {
  initial: string;
  remainingSegments: TextSegment[];
} {
  return {
    initial: segments[0]?.text.charAt(0) ?? '',
    remainingSegments: segments.map((segment, index) =>
      index === 0 ? { ...segment, text: segment.text.slice(1) } : segment,
    ),
  };
}
