import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { findHorizontalOverflow } from './tour/horizontal-overflow';
import { showOnDevice } from './tour/reached-state';
import { registerTour } from './tour/register-tour';

const expectSoftly = expect.configure({ soft: true });

test.describe('nothing overflows horizontally', () => {
  registerTour(async (state) => {
    const { page, stateName } = state;
    for (const deviceName of state.variant.deviceNames) {
      await showOnDevice(state, deviceName);
      await expectSoftly
        .poll(() => findHorizontalOverflow(page), { message: `${stateName} on ${deviceName}` })
        .toEqual([]);
    }
  });
});

test.describe('findHorizontalOverflow', () => {
  const WIDE_BUTTON = '<button style="width: 500px">Wide</button>';

  test('reports a page that is wider than the window', async ({ page }) => {
    await page.setContent('<div style="width: 500px; height: 10px"></div>');

    expect(await findHorizontalOverflow(page)).toEqual([expect.stringContaining('The page')]);
  });

  test('reports a control that the window clips', async ({ page }) => {
    await page.setContent(`<div style="overflow: hidden">${WIDE_BUTTON}</div>`);

    expect(await findHorizontalOverflow(page)).toEqual([expect.stringContaining('"Wide"')]);
  });

  test('ignores the content of a horizontal scroller', async ({ page }) => {
    await page.setContent(`<div style="overflow-x: auto">${WIDE_BUTTON}</div>`);

    expect(await findHorizontalOverflow(page)).toEqual([]);
  });
});
