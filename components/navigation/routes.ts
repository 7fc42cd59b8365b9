import { router } from 'expo-router';

import type { EraId } from '@/lib/corpus/types';
import type { SessionRequest } from '@/lib/games/word-selection';
import type { HuntRequest } from '@/lib/hunt/hunt-request';

// `navigate` reuses the top screen if it is the same route, so a double tap opens one screen.

export function openGame(request: SessionRequest): void {
  router.navigate({ pathname: '/game', params: { request: JSON.stringify(request) } });
}

export function openHunt(request: HuntRequest): void {
  router.navigate({ pathname: '/hunt-session', params: { ...request } });
}

export function openWord(wordId: string): void {
  router.navigate(`/word/${wordId}`);
}

export function openEra(eraId: EraId): void {
  router.navigate(`/era/${eraId}`);
}

export function openChapter(chapterId: string): void {
  router.navigate(`/chapter/${chapterId}`);
}

/** Shows `chapterId` in place of the open chapter page, so that finished chapters do not stack up. */
export function replaceChapter(chapterId: string): void {
  router.dismissTo(`/chapter/${chapterId}`);
}

export function openWordSetList(): void {
  router.navigate('/word-sets');
}

export function openWordSet(wordSetId: string): void {
  router.navigate(`/word-sets/${wordSetId}`);
}

export function openWordPicker(wordSetId: string): void {
  router.navigate(`/word-sets/${wordSetId}/words`);
}

export function openFlipCards(wordSetId: string): void {
  router.navigate(`/word-sets/${wordSetId}/cards`);
}
