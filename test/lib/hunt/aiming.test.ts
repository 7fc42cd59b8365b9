import { findLockedWordId, findNearestCard } from '@/lib/hunt/aiming';

import { createCard, createLevelPose } from './fixtures';

const CARDS = [createCard('east', 90), createCard('north', 0)];

describe('findNearestCard', () => {
  it('measures across north', () => {
    expect(findNearestCard(CARDS, createLevelPose(300))?.wordId).toBe('north');
  });
});

describe('findLockedWordId', () => {
  it('locks on a card within 10 degrees', () => {
    expect(findLockedWordId(CARDS, createLevelPose(351), null)).toBe('north');
  });

  it('does not lock on a card 11 degrees away', () => {
    expect(findLockedWordId(CARDS, createLevelPose(11), null)).toBeNull();
  });

  it('keeps an existing lock at 11 degrees', () => {
    expect(findLockedWordId(CARDS, createLevelPose(11), 'north')).toBe('north');
  });

  it('releases the lock beyond 12 degrees', () => {
    expect(findLockedWordId(CARDS, createLevelPose(13), 'north')).toBeNull();
  });

  it('does not lock on a card above the reticle', () => {
    expect(findLockedWordId([createCard('high', 0, 25)], createLevelPose(0), null)).toBeNull();
  });

  it('returns null when no card remains', () => {
    expect(findLockedWordId([], createLevelPose(0), 'north')).toBeNull();
  });
});
