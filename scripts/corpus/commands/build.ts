import path from 'node:path';

import { generateCorpus } from '@/scripts/assets/generate-corpus';

void generateCorpus(path.resolve(__dirname, '../../../assets/generated'));
