import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GameScreen } from '@/components/games/session/GameScreen';
import type { SessionRequest } from '@/lib/games/word-selection';

export default function GameRoute(): ReactElement {
  const { request } = useLocalSearchParams<{ request: string }>();
  return <GameScreen request={JSON.parse(request) as SessionRequest} />;
}
