import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/hooks/useAppearance';

interface HudButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** An icon button on a dark disc, legible over any camera image. */
export function HudButton(buttonProps: HudButtonProps): ReactElement {
  return <IconButton {...buttonProps} style={{ backgroundColor: usePalette().scrim }} />;
}
