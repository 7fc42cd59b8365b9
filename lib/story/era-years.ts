import type { Era } from '@/lib/corpus/types';

export function formatEraYears({ startYear, endYear }: Era): string {
  return `${startYear}–${endYear}`;
}
