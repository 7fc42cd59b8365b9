import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { toRadians } from '@/lib/hunt/angles';
import { getFocalLength } from '@/lib/hunt/projection';
import { advanceTime, pressButton } from '@/test/support/interactions';
import { getLastAnnouncement } from '@/test/support/screen-reader';
import { corpus } from '@/test/support/shipped-corpus';

import { queryCollectButton, startHunt } from './hunt-driver';

const getCardViews = () => screen.getAllByTestId('hunt-card', { includeHiddenElements: true });

describe('with sensors', () => {
  test('a card outside the reticle cannot be collected', async () => {
    const { cards, turnCamera } = await startHunt();
    const { headingDeg, elevationDeg } = cards[0].direction;

    turnCamera({ headingDeg, elevationDeg: elevationDeg + 13 });

    expect(queryCollectButton()).toBeNull();
  });

  test('locking on a card plays one haptic tick', async () => {
    const { cards, turnCamera, feedbackPlayer } = await startHunt();

    turnCamera(cards[0].direction);
    turnCamera(cards[0].direction);

    expect(feedbackPlayer.playHaptic.mock.calls).toEqual([['selection']]);
  });

  test('collecting a card shows its meaning with a haptic', async () => {
    const { cards, collectCard, feedbackPlayer } = await startHunt();

    await collectCard(cards[0].direction);

    expect(screen.getByText(corpus.getWord(cards[0].wordId).meaning.en)).toBeOnTheScreen();
    expect(feedbackPlayer.playHaptic).toHaveBeenLastCalledWith('collected');
  });

  test('a card behind the user is not drawn', async () => {
    const { cards } = await startHunt();

    const index = cards.findIndex(({ direction }) => Math.abs(direction.headingDeg - 180) < 90);

    expect(StyleSheet.flatten(getCardViews()[index].props.style).opacity).toBe(0);
  });

  test('sensor samples that keep the lock unchanged render nothing', async () => {
    const { turnCamera } = await startHunt();
    // A render gives each element that it returns a new props object.
    const getAllProps = () => screen.UNSAFE_root.findAll(() => true).map(({ props }) => props);
    const initialProps = new Set(getAllProps());

    for (let headingDeg = 0; headingDeg < 360; headingDeg += 6) {
      turnCamera({ headingDeg, elevationDeg: 50 });
    }

    expect(getAllProps().filter((props) => !initialProps.has(props)).length).toBe(0);
  });

  test('there are no turn buttons', async () => {
    await startHunt();

    expect(screen.queryByRole('button', { name: 'Turn left' })).toBeNull();
  });
});

describe('without sensors', () => {
  test.each(['none', 'refusing', 'silent'] as const)(
    'sensors=%s asks for a drag',
    async (sensors) => {
      await startHunt({ heading: { sensors } });

      await advanceTime(3000);

      expect(screen.getByText(/drag to look around/)).toBeOnTheScreen();
    },
  );

  test('a drag brings a card into the reticle', async () => {
    const { cards } = await startHunt({ heading: { sensors: 'none' } });
    const focalLength = getFocalLength({ width: 390, height: 844 });
    const translationX = -toRadians(cards[0].direction.headingDeg) * focalLength;
    const translationY = toRadians(cards[0].direction.elevationDeg) * focalLength;
    const origin = { translationX: 0, translationY: 0 };

    act(() =>
      fireGestureHandler(getByGestureTestId('hunt-drag'), [
        origin,
        origin,
        { translationX, translationY },
      ]),
    );

    expect(queryCollectButton()).toHaveAccessibleName(
      `Collect “${corpus.getWord(cards[0].wordId).headword}”`,
    );
  });
});

describe('with a screen reader', () => {
  const SCREEN_READER = { hasScreenReader: true };

  test('the direction to the nearest card is spoken', async () => {
    const { cards, turnCamera } = await startHunt(SCREEN_READER);
    const { headingDeg, elevationDeg } = cards[0].direction;

    turnCamera({ headingDeg, elevationDeg: elevationDeg - 12 });
    await advanceTime(600);

    expect(getLastAnnouncement()).toEqual('Nearest card: 10° up');
  });

  test('a turn button stops on a card within one revolution', async () => {
    await startHunt(SCREEN_READER);

    for (let pressCount = 0; pressCount < 8 && !queryCollectButton(); pressCount += 1) {
      await pressButton('Turn right');
    }

    expect(queryCollectButton()).toBeOnTheScreen();
  });
});

test('the full-screen back swipe is off, so that it cannot take a drag', async () => {
  await startHunt();

  expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
});
