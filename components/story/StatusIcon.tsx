import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Disc } from '@/components/ui/Disc';
import { useIsReadable } from '@/hooks/story/useIsReadable';
import { usePalette } from '@/hooks/useAppearance';
import type { ChapterStatus } from '@/lib/progress/types';
import type { StepStatus } from '@/lib/story/story-progress';

interface StatusIconProps {
  status: StepStatus | ChapterStatus;
}

/** The trailing icon of an era or a chapter. In dictionary mode a book replaces the lock. */
export function StatusIcon({ status }: StatusIconProps): ReactElement {
  const palette = usePalette();
  const LockedIcon = useIsReadable(status) ? BookOpen : Lock;
  if (status === 'done') {
    return (
      <Disc size={30} color={palette.primary}>
        <Check size={18} color={palette.onPrimary} />
      </Disc>
    );
  }
  return status === 'locked' ? (
    <LockedIcon size={20} color={palette.textMuted} />
  ) : (
    <ChevronRight size={24} color={palette.text} />
  );
}
