import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { ERA_IDS, type Era, type Source } from '@/lib/corpus/types';

import { chapterFileSchema, erasFileSchema, sourcesFileSchema, type ChapterFile } from './schemas';
import type { Violation } from './violation';

export const CORPUS_DIRECTORY = path.resolve(__dirname, '../../assets/corpus');
export const ERAS_FILE_PATH = 'eras.json';
export const SOURCES_FILE_PATH = 'sources.json';

/** The content of a corpus directory. Chapters are in story order. */
export interface CorpusFiles {
  eras: Era[];
  sources: Source[];
  chapters: ChapterFile[];
  /** Syntax and schema errors. A file that has one is absent from the other fields. */
  schemaViolations: Violation[];
}

interface ParsedFile<Content> {
  content?: Content;
  violations: Violation[];
}

const headwordListSchema = z.object({
  words: z.array(z.object({ headword: z.string().optional() })),
});

function findHeadwordAtPath(json: unknown, [field, index]: PropertyKey[]): string | undefined {
  if (field !== 'words' || typeof index !== 'number') return undefined;
  return headwordListSchema.safeParse(json).data?.words[index]?.headword;
}

function parseJsonFile<Content>(
  corpusDirectory: string,
  filePath: string,
  schema: z.ZodType<Content>,
): ParsedFile<Content> {
  let json: unknown;
  try {
    json = JSON.parse(readFileSync(path.join(corpusDirectory, filePath), 'utf8'));
  } catch (error) {
    return { violations: [{ filePath, message: String(error) }] };
  }

  const result = schema.safeParse(json);
  if (result.success) return { content: result.data, violations: [] };
  return {
    violations: result.error.issues.map((issue) => ({
      filePath,
      entryName: findHeadwordAtPath(json, issue.path),
      message: `${issue.path.join('.') || 'root'}: ${issue.message}`,
    })),
  };
}

function listChapterFilePaths(corpusDirectory: string): string[] {
  return readdirSync(corpusDirectory, { recursive: true, encoding: 'utf8' }).filter(
    (filePath) => filePath.endsWith('.json') && path.dirname(filePath) !== '.',
  );
}

function compareStoryOrder(first: ChapterFile, second: ChapterFile): number {
  return ERA_IDS.indexOf(first.eraId) - ERA_IDS.indexOf(second.eraId) || first.order - second.order;
}

/** Reads every corpus file. Errors are collected, so one malformed file hides no other defect. */
export function readCorpusFiles(corpusDirectory: string): CorpusFiles {
  const eras = parseJsonFile(corpusDirectory, ERAS_FILE_PATH, erasFileSchema);
  const sources = parseJsonFile(corpusDirectory, SOURCES_FILE_PATH, sourcesFileSchema);
  const schemaViolations = [...eras.violations, ...sources.violations];

  const chapters: ChapterFile[] = [];
  for (const filePath of listChapterFilePaths(corpusDirectory)) {
    const { content, violations } = parseJsonFile(corpusDirectory, filePath, chapterFileSchema);
    schemaViolations.push(...violations);
    if (content) chapters.push({ ...content, filePath });
  }

  return {
    eras: eras.content ?? [],
    sources: Object.entries(sources.content ?? {}).map(([id, source]) => ({ id, ...source })),
    chapters: chapters.sort(compareStoryOrder),
    schemaViolations,
  };
}
