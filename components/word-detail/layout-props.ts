import type { ReactNode } from 'react';

import type { Word } from '@/lib/corpus/types';

/** The props of the word detail's portrait and landscape layouts. */
export interface WordLayoutProps {
  word: Word;
  /** Stays visible while the entry scrolls. */
  footer: ReactNode;
  /** The entry. */
  children: ReactNode;
}
