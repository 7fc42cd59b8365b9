import { router } from 'expo-router';

import type { EraId } from '@/lib/corpus/types';

export function showEra(eraId: EraId): void {
  router.navigate(`/era/${eraId}`);
}

export function showChapter(chapterId: string): void {
  router.navigate(`/chapter/${chapterId}`);
}

/** Shows `chapterId` in place of the open chapter page, so that finished chapters do not stack up. */
export function replaceChapter(chapterId: string): void {
  router.dismissTo(`/chapter/${chapterId}`);
}
