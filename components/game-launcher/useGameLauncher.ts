import { useState } from 'react';

import { openGame } from '@/components/navigation/routes';
import { usePoolContext } from '@/hooks/usePoolContext';
import type { GameType } from '@/lib/corpus/types';
import type { WordFilter } from '@/lib/games/word-filter';
import { getWordPool, hasEnoughWords } from '@/lib/games/word-pool';

interface GameLauncher {
  /** Opens the game, or sets `blockedGameType` if `filter` leaves it too few words. */
  launchGame: (gameType: GameType, filter: WordFilter) => void;
  blockedGameType: GameType | null;
  clearBlockedGame: () => void;
}

export function useGameLauncher(): GameLauncher {
  const context = usePoolContext();
  const [blockedGameType, setBlockedGameType] = useState<GameType | null>(null);

  function launchGame(gameType: GameType, filter: WordFilter): void {
    if (hasEnoughWords(gameType, getWordPool(gameType, filter, context))) {
      setBlockedGameType(null);
      openGame({ origin: 'hub', gameType, filter });
    } else {
      setBlockedGameType(gameType);
    }
  }

  return { launchGame, blockedGameType, clearBlockedGame: () => setBlockedGameType(null) };
}
