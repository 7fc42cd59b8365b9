import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHunt } from '@/hooks/hunt/useHuntStore';
import type { TurnSide } from '@/lib/hunt/guidance';

import { HudButton } from './HudButton';

interface TurnButtonProps {
  side: TurnSide;
}

const BUTTONS = {
  left: { icon: CornerUpLeft, labelKey: 'hunt.live.turnLeft' },
  right: { icon: CornerUpRight, labelKey: 'hunt.live.turnRight' },
} as const;

/** Turns the view by one step, for users who cannot aim by moving the phone. */
export function TurnButton({ side }: TurnButtonProps): ReactElement {
  const { t } = useTranslation();
  const stepView = useHunt((state) => state.stepView);
  const { icon, labelKey } = BUTTONS[side];
  return <HudButton icon={icon} label={t(labelKey)} onPress={() => stepView(side)} />;
}
