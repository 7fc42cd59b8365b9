import type { GameType } from '@/lib/corpus/types';
import type { WordFilter } from '@/lib/games/word-filter';
import type { SessionRequest } from '@/lib/games/word-selection';

export function getGameUrl(request: SessionRequest) {
  return `/game?request=${encodeURIComponent(JSON.stringify(request))}`;
}

export function getHubGameUrl(gameType: GameType, filter: WordFilter = {}) {
  return getGameUrl({ origin: 'hub', gameType, filter });
}
