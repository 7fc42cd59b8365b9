import type { WordFilter } from '@/lib/games/word-filter';

export interface FilterProps {
  filter: WordFilter;
  onChange: (filter: WordFilter) => void;
}
