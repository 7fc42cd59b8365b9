import { router } from 'expo-router';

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
