import { expect, type Page } from '@playwright/test';

import { type DeviceName, DEVICES, emulateDevice, test } from './support/fixtures';

const MAX_STEP_COUNT = 60;
const DRAG_DISTANCE_PX = 140;

const getCollectButton = (page: Page) => page.getByRole('button', { name: /^Забрать слово/ });

/** Calls `turnView` with the arrow's on-screen unit vector until a card is locked. */
async function followArrow(page: Page, turnView: (x: number, y: number) => Promise<void>) {
  await expect(page.getByTestId('guide-arrow')).toBeVisible();
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
    const arrow = await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      const element = document.querySelector('[data-testid="guide-arrow"]');
      const matrix = element && new DOMMatrix(getComputedStyle(element).transform);
      return matrix && { x: matrix.a, y: matrix.b };
    });
    if (!arrow) {
      return;
    }
    await turnView(arrow.x, arrow.y);
  }
}

async function startHunt(page: Page, query = '') {
  await page.goto(`/hunt?seed=1&${query}`);
  await page.getByRole('button', { name: 'Разрешить камеру и начать' }).click();
}

test('following the arrow with the keyboard leads to a card that can be collected', async ({
  page,
}) => {
  await startHunt(page);

  await followArrow(page, (x, y) => {
    const horizontalKey = x > 0 ? 'ArrowRight' : 'ArrowLeft';
    const verticalKey = y > 0 ? 'ArrowDown' : 'ArrowUp';
    return page.keyboard.press(Math.abs(x) > Math.abs(y) ? horizontalKey : verticalKey);
  });
  await getCollectButton(page).click();
  await page.getByRole('button', { name: 'Искать дальше' }).click();

  await expect(page.getByText('Найдено 1 / 5')).toBeVisible();
});

test('without sensors, touch drags bring a card into the reticle', async ({ page }) => {
  await startHunt(page, 'sensors=none');
  const session = await page.context().newCDPSession(page);
  const { width, height } = DEVICES.phone.viewport;

  await followArrow(page, async (x, y) => {
    for (const fraction of [0, 0.2, 0.6, 1]) {
      const distance = fraction * DRAG_DISTANCE_PX;
      await session.send('Input.dispatchTouchEvent', {
        type: fraction === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: width / 2 - x * distance, y: height / 2 - y * distance }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  });

  await expect(getCollectButton(page)).toBeVisible();
});

test('every control of the live hunt is inside the window on every device', async ({ page }) => {
  await startHunt(page, 'screenReader=on');

  for (const deviceName of Object.keys(DEVICES) as DeviceName[]) {
    await emulateDevice(page, deviceName);
    for (const name of [
      'Закончить охоту',
      'Как играть',
      'Повернуться влево',
      'Повернуться вправо',
    ]) {
      await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
    }
  }
});
