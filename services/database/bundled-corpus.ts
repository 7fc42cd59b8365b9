import manifest from '@/assets/generated/corpus-manifest.json';
import type { Corpus } from '@/lib/corpus/types';

import type { CorpusAsset } from './repository';

export const bundledCorpus: CorpusAsset = {
  hash: manifest.hash,
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate the asset on every launch.
  loadCorpus: () => require('@/assets/generated/corpus.json') as Corpus,
};
