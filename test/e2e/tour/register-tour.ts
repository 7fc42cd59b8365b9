import { test } from '../support/fixtures';
import { createAppDriver } from './app-driver';
import type { ReachedState } from './reached-state';
import type { Scene, SceneContext } from './scene';
import { ERROR_SCENES } from './scenes/errors';
import { GAME_SCENES } from './scenes/games';
import { HUB_SCENES } from './scenes/hub';
import { HUNT_SCENES } from './scenes/hunt';
import { MUSEUM_SCENES } from './scenes/museum';
import { PROFILE_SCENES } from './scenes/profile';
import { QUEST_SCENES } from './scenes/quests';
import { STORY_SCENES } from './scenes/story';
import { WORD_SET_SCENES } from './scenes/word-sets';
import { TOUR_VARIANTS } from './variants';

const SCENES_BY_AREA: Record<string, Scene[]> = {
  story: STORY_SCENES,
  quests: QUEST_SCENES,
  hub: HUB_SCENES,
  games: GAME_SCENES,
  hunt: HUNT_SCENES,
  museum: MUSEUM_SCENES,
  'word-sets': WORD_SET_SCENES,
  profile: PROFILE_SCENES,
  errors: ERROR_SCENES,
};

const SCENES = Object.entries(SCENES_BY_AREA).flatMap(([area, scenes]) =>
  scenes.map((scene) => ({ ...scene, area })),
);

/**
 * Registers one test for each scene and variant, tagged with its area and variant. The test
 * calls `inspectState` at each state, and continues at the size at which that call ends.
 */
export function registerTour(inspectState: (state: ReachedState) => Promise<void>) {
  test.describe.configure({ mode: 'parallel', timeout: 600_000 });
  // With reduced motion, elements appear at their final positions and no animation loops.
  test.use({ contextOptions: { reducedMotion: 'reduce' }, actionTimeout: 60_000 });

  for (const [sceneIndex, { area, name, expectedError, visitStates }] of SCENES.entries()) {
    test.describe(() => {
      test.use({ expectedError });
      for (const variant of TOUR_VARIANTS) {
        test.describe(variant.name, { tag: [`@${area}`, `@${variant.name}`] }, () => {
          test.use({ locale: variant.language });
          test(name, async ({ page }) => {
            const capture: SceneContext['capture'] = async (stateName, subject) => {
              const state = {
                page,
                variant,
                sceneNumber: sceneIndex + 1,
                stateName,
                subject,
              };
              await subject.waitFor();
              await inspectState(state);
            };
            await visitStates({ ...createAppDriver(page, variant), capture });
          });
        });
      }
    });
  }
}
