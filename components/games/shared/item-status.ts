import type { ColorToken } from '@/constants/palette';
import { createStyleHook } from '@/hooks/create-style-hook';
import type { RoundAnswer } from '@/lib/games/types';

export type ItemStatus = 'idle' | 'selected' | 'correct' | 'wrong';

export const STATUS_TEXT_COLORS: Record<ItemStatus, ColorToken> = {
  idle: 'text',
  selected: 'text',
  correct: 'primary',
  wrong: 'error',
};

export function getItemStatus(answer: RoundAnswer | undefined, isSelected = false): ItemStatus {
  if (answer) {
    return answer.isCorrect ? 'correct' : 'wrong';
  }
  return isSelected ? 'selected' : 'idle';
}

/** Returns the status of one option of a single choice. `chosenId` is absent until the answer. */
export function getChoiceStatus(
  optionId: string,
  correctId: string,
  chosenId: string | undefined,
): ItemStatus {
  if (chosenId === undefined) {
    return 'idle';
  }
  if (optionId === correctId) {
    return 'correct';
  }
  return optionId === chosenId ? 'wrong' : 'idle';
}

export function hasVerdict(status: ItemStatus): status is 'correct' | 'wrong' {
  return status === 'correct' || status === 'wrong';
}

/** Border and fill of a card, keyed by `ItemStatus`. */
export const useStatusStyles = createStyleHook((palette) => ({
  idle: { borderColor: palette.border, backgroundColor: palette.surface },
  selected: { borderColor: palette.secondary, backgroundColor: palette.secondaryContainer },
  correct: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
  wrong: { borderColor: palette.error, backgroundColor: palette.errorContainer },
}));
