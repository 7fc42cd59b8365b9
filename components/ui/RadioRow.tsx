import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/useAppearance';

import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
}

/** One option of a single-choice list. */
export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  const palette = usePalette();
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<Icon size={24} color={isSelected ? palette.primary : palette.textMuted} />}
      {...rowProps}
    />
  );
}
