import { useAppearance } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';

export type PromptSize = 'small' | 'medium' | 'large';

const LARGE_FONT_SCALE = 1.3;

/** Returns the size class of a prompt. Large system text takes its room from the artwork. */
export function usePromptSize(): PromptSize {
  const { isTablet, isCompactHeight, isLandscape } = useWindowClass();
  const isTextLarge = useAppearance().fontScale >= LARGE_FONT_SCALE;
  if (isTablet && !isCompactHeight) {
    return 'large';
  }
  return isTextLarge || (isCompactHeight && !isLandscape) ? 'small' : 'medium';
}
