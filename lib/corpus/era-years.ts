import type { Era } from './types';

export function formatEraYears({ startYear, endYear }: Era): string {
  return `${startYear}–${endYear}`;
}
