import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ResultView } from '@/components/games/result/ResultView';
import { useSession } from '@/hooks/games/useSession';
import type { SessionRequest } from '@/lib/games/word-selection';
import type { SessionStore } from '@/store/session-store';

import { NotEnoughWordsView } from './NotEnoughWordsView';
import { PlayView } from './PlayView';

interface GameScreenProps {
  request: SessionRequest;
}

interface SessionProps extends GameScreenProps {
  onStartSession: (request: SessionRequest) => void;
}

function StartedSession({
  store,
  ...resultProps
}: SessionProps & { store: SessionStore }): ReactElement {
  const summary = useStore(store, (state) => state.summary);
  return summary ? <ResultView summary={summary} {...resultProps} /> : <PlayView store={store} />;
}

function Session(props: SessionProps): ReactElement {
  const store = useSession(props.request);
  return store ? (
    <StartedSession store={store} {...props} />
  ) : (
    <NotEnoughWordsView request={props.request} />
  );
}

/** Plays `request`, and then any replay or next quest, on one route. */
export function GameScreen({ request }: GameScreenProps): ReactElement {
  const [current, setCurrent] = useState({ request, sessionIndex: 0 });
  return (
    <Session
      key={current.sessionIndex}
      request={current.request}
      onStartSession={(next) =>
        setCurrent({ request: next, sessionIndex: current.sessionIndex + 1 })
      }
    />
  );
}
