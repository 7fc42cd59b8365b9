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

interface SessionInput extends GameScreenProps {
  /** The chapter that an earlier session on this route completed. */
  unrevealedChapterId?: string;
}

interface SessionProps extends SessionInput {
  onStartSession: (input: SessionInput) => void;
}

function StartedSession({ store, ...props }: SessionProps & { store: SessionStore }): ReactElement {
  const summary = useStore(store, (state) => state.summary);
  if (!summary) {
    return <PlayView store={store} />;
  }
  const unrevealedChapterId = summary.completedChapterId ?? props.unrevealedChapterId;
  return (
    <ResultView
      summary={summary}
      request={props.request}
      unrevealedChapterId={unrevealedChapterId}
      onStartSession={(request) => props.onStartSession({ request, unrevealedChapterId })}
    />
  );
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
  const [input, setInput] = useState<SessionInput>({ request });
  const [sessionIndex, setSessionIndex] = useState(0);

  function startSession(nextInput: SessionInput): void {
    setInput(nextInput);
    setSessionIndex(sessionIndex + 1);
  }

  return <Session key={sessionIndex} {...input} onStartSession={startSession} />;
}
