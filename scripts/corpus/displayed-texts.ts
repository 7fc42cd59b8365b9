import {
  LANGUAGES,
  type Era,
  type Language,
  type LocalizedText,
  type Source,
} from '@/lib/corpus/types';
import { addStressMark } from '@/lib/text/stress';

import type { FontFamily } from './fonts';
import { ERAS_FILE_PATH, SOURCES_FILE_PATH, type CorpusFiles } from './read-corpus-files';
import type { ChapterFile, WordEntry } from './schemas';

const SERIF: FontFamily[] = ['Noto Serif'];
const SANS: FontFamily[] = ['Fira Sans'];
const SERIF_AND_SANS = [...SERIF, ...SANS];

interface Field {
  fieldName: string;
  value?: Partial<LocalizedText>;
  /** Every family in which the app draws the field. */
  families: FontFamily[];
  /** True for text copied from an edition or derived by the app, which keeps its typography. */
  isVerbatim?: boolean;
}

/** One language version of a field that the app displays. */
export interface DisplayedText extends Omit<Field, 'value'> {
  filePath: string;
  entryName?: string;
  language: Language;
  text: string;
}

function listEraFields(era: Era): Field[] {
  return [
    { fieldName: 'title', value: era.title, families: SERIF_AND_SANS },
    { fieldName: 'subtitle', value: era.subtitle, families: SANS },
    { fieldName: 'hallTitle', value: era.hallTitle, families: SERIF_AND_SANS },
  ];
}

function listSourceFields(source: Source): Field[] {
  return [
    { fieldName: 'title', value: source.title, families: SANS },
    { fieldName: 'author', value: source.author, families: SANS },
    { fieldName: 'centuryLabel', value: source.centuryLabel, families: SANS },
    { fieldName: 'credit', value: source.credit, families: SANS, isVerbatim: true },
  ];
}

function listChapterFields({ title, subtitle, contextText }: ChapterFile): Field[] {
  return [
    { fieldName: 'title', value: title, families: SERIF_AND_SANS },
    { fieldName: 'subtitle', value: subtitle, families: SANS },
    { fieldName: 'contextText', value: contextText, families: SERIF },
    {
      fieldName: 'first letter of contextText',
      value: { ru: contextText.ru[0] },
      families: ['Ponomar'],
    },
  ];
}

function listWordFields(word: WordEntry): Field[] {
  const stressedHeadword = addStressMark(word.headword, word.stressIndex);
  return [
    { fieldName: 'headword', value: { ru: stressedHeadword }, families: SERIF, isVerbatim: true },
    { fieldName: 'historicalSpelling', value: { ru: word.historicalSpelling }, families: SERIF },
    { fieldName: 'modernRelative', value: { ru: word.modernRelative }, families: SANS },
    { fieldName: 'meaning', value: word.meaning, families: SERIF_AND_SANS },
    { fieldName: 'description', value: word.description, families: SERIF },
    { fieldName: 'origin', value: word.origin, families: SERIF },
    { fieldName: 'context', value: word.context, families: SERIF },
    ...word.examples.flatMap(({ text, translation }, index) => [
      {
        fieldName: `examples.${index}.text`,
        value: { ru: text },
        families: SERIF,
        isVerbatim: true,
      },
      { fieldName: `examples.${index}.translation`, value: translation, families: SANS },
    ]),
  ];
}

function expandLanguages(fields: Field[], filePath: string, entryName?: string): DisplayedText[] {
  return fields.flatMap(({ value, ...field }) =>
    LANGUAGES.flatMap((language) => {
      const text = value?.[language];
      return text ? { ...field, filePath, entryName, language, text } : [];
    }),
  );
}

/** Lists every corpus string that the app displays, with its location and font families. */
export function listDisplayedTexts({ eras, sources, chapters }: CorpusFiles): DisplayedText[] {
  return [
    ...eras.flatMap((era) => expandLanguages(listEraFields(era), ERAS_FILE_PATH, era.id)),
    ...sources.flatMap((source) =>
      expandLanguages(listSourceFields(source), SOURCES_FILE_PATH, source.id),
    ),
    ...chapters.flatMap((chapter) => expandLanguages(listChapterFields(chapter), chapter.filePath)),
    ...chapters.flatMap(({ filePath, words }) =>
      words.flatMap((word) => expandLanguages(listWordFields(word), filePath, word.headword)),
    ),
  ];
}
