import { z } from 'zod';

import {
  DIFFICULTIES,
  ERA_IDS,
  GAME_TYPES,
  PARTS_OF_SPEECH,
  WORD_CATEGORIES,
} from '@/lib/corpus/types';

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected lower-case kebab-case');
const textSchema = z.string().trim().min(1);
const localizedTextSchema = z.strictObject({ ru: textSchema, en: textSchema });

const exampleSchema = z.strictObject({
  text: textSchema,
  wordForm: textSchema,
  sourceId: idSchema,
  locator: textSchema,
  translation: localizedTextSchema.partial({ ru: true }),
});

const wordEntrySchema = z.strictObject({
  id: idSchema,
  headword: textSchema,
  stressIndex: z.int().nonnegative(),
  stressException: textSchema.optional(),
  historicalSpelling: textSchema.optional(),
  partOfSpeech: z.enum(PARTS_OF_SPEECH),
  category: z.enum(WORD_CATEGORIES),
  difficulty: z.literal(DIFFICULTIES),
  icon: idSchema,
  synonymGroup: idSchema.optional(),
  isTimelineEligible: z.boolean(),
  modernRelative: textSchema.optional(),
  meaning: localizedTextSchema,
  description: localizedTextSchema,
  origin: localizedTextSchema,
  context: localizedTextSchema,
  examples: z.array(exampleSchema).min(1),
});

const questEntrySchema = z.strictObject({
  id: idSchema,
  gameType: z.enum(GAME_TYPES),
  wordIds: z.array(idSchema),
});

/** Schema of `<era-id>/<nn>-<chapter-id>.json`. */
export const chapterFileSchema = z.strictObject({
  id: idSchema,
  eraId: z.enum(ERA_IDS),
  order: z.int().positive(),
  icon: idSchema,
  title: localizedTextSchema,
  subtitle: localizedTextSchema,
  contextText: localizedTextSchema,
  quests: z.array(questEntrySchema),
  words: z.array(wordEntrySchema),
});

/** Schema of `eras.json`. */
export const erasFileSchema = z.array(
  z.strictObject({
    id: z.enum(ERA_IDS),
    order: z.int().positive(),
    title: localizedTextSchema,
    subtitle: localizedTextSchema,
    hallTitle: localizedTextSchema,
    startYear: z.int(),
    endYear: z.int(),
  }),
);

/** Schema of `sources.json`, which is keyed by source id. */
export const sourcesFileSchema = z.record(
  idSchema,
  z.strictObject({
    title: localizedTextSchema,
    author: localizedTextSchema.optional(),
    centuryLabel: localizedTextSchema,
    year: z.int(),
    credit: localizedTextSchema,
  }),
);

export type WordEntry = z.infer<typeof wordEntrySchema>;
export type QuestEntry = z.infer<typeof questEntrySchema>;

export interface ChapterFile extends z.infer<typeof chapterFileSchema> {
  /** Path relative to the corpus directory. */
  filePath: string;
}
