import type { Corpus } from '@/lib/corpus/types';
import type { Progress, ProgressChange } from '@/lib/progress/types';

/** The corpus that ships with the app. `loadCorpus` is called only if `hash` is not yet stored. */
export interface CorpusAsset {
  hash: string;
  loadCorpus: () => Corpus;
}

export interface StoredData {
  corpus: Corpus;
  progress: Progress;
}

/** All persistent storage. Calls may overlap; they are executed in order. */
export interface Repository {
  /** Migrates the schema, brings the stored corpus up to date and reads all launch data. */
  openDatabase(now: Date): Promise<StoredData>;
  /** Stores `change` completely or, if the promise rejects, not at all. */
  saveChange(change: ProgressChange): Promise<void>;
  /** Deletes a database that cannot be opened. */
  deleteDatabase(): Promise<void>;
}
