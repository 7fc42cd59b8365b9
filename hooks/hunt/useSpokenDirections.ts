import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { findNearestCard } from '@/lib/hunt/aiming';
import { getTurnInstruction } from '@/lib/hunt/guidance';

import { useHunt } from './useHuntStore';

/** A direction is spoken once it has been stable this long, so that a turn does not cut it off. */
const DEBOUNCE_MS = 600;

/** Returns the direction to the nearest card as a sentence, and has the screen reader speak it. */
export function useSpokenDirections(): string | undefined {
  const { t } = useTranslation();
  const message = useHunt(({ remainingCards, revealedCard, lockedWordId, pose }) => {
    const card = findNearestCard(remainingCards, pose);
    if (!card || revealedCard) {
      return undefined;
    }
    if (lockedWordId) {
      return t('hunt.directions.ahead');
    }
    const { side, angleDeg } = getTurnInstruction(card.direction, pose);
    return t(`hunt.directions.${side}`, { angleDeg });
  });

  const stableMessage = useDebouncedValue(message, DEBOUNCE_MS, undefined);
  useAnnouncement(stableMessage);

  return message;
}
