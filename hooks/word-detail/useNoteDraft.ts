import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useCommitChange, useProgress } from '@/hooks/useProgress';
import { getNoteLength, MAX_NOTE_LENGTH, saveNote } from '@/lib/progress/word-rules';

interface NoteDraft {
  text: string;
  isTooLong: boolean;
  changeText: (text: string) => void;
  /** Resolves to false if `text` is too long or the user cancels a failed write. */
  saveDraft: () => Promise<boolean>;
}

const AUTOSAVE_DELAY_MS = 500;

/**
 * Holds the text of a note that is being edited. Stores it after a pause in typing, when the app
 * leaves the foreground and on unmount. Text over the limit stays in the draft and is not stored.
 */
export function useNoteDraft(wordId: string): NoteDraft {
  const commitChange = useCommitChange();
  const storedNote = useProgress((progress) => progress.words[wordId]?.note ?? '');
  const [text, setText] = useState(storedNote);
  const isAutosavePending = useRef(false);
  const pendingWriteCount = useRef(0);
  const isTooLong = getNoteLength(text) > MAX_NOTE_LENGTH;

  function changeText(nextText: string): void {
    isAutosavePending.current = true;
    setText(nextText);
  }

  async function saveDraft(): Promise<boolean> {
    isAutosavePending.current = false;
    if (isTooLong) {
      return false;
    }
    // A pending write is about to replace `storedNote`.
    if (text.trim() === storedNote && pendingWriteCount.current === 0) {
      return true;
    }
    pendingWriteCount.current += 1;
    const change = await commitChange((progress, now) => saveNote(progress, wordId, text, now));
    pendingWriteCount.current -= 1;
    return change !== null;
  }

  const flushAutosave = useEffectEvent(() => {
    if (isAutosavePending.current) {
      void saveDraft();
    }
  });

  useEffect(() => {
    const timer = setTimeout(flushAutosave, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushAutosave);
    return () => {
      subscription.remove();
      flushAutosave();
    };
  }, []);

  return { text, isTooLong, changeText, saveDraft };
}
