import { mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { generateAppIcons } from '@/scripts/assets/generate-app-icons';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'app-icons-'));

async function readIcon(fileName) {
  return sharp(await readFile(path.join(outputDirectory, fileName)));
}

/** Returns the diameter of the centred circle around all visible pixels, on a 108 dp canvas. */
async function measureArtworkDiameterDp(fileName) {
  const icon = await readIcon(fileName);
  const alphaValues = await icon.extractChannel('alpha').raw().toBuffer();
  const size = Math.sqrt(alphaValues.length);
  const { floor, hypot, max } = Math;
  const radius = alphaValues.reduce(
    (maximum, alpha, index) =>
      alpha === 0
        ? maximum
        : max(maximum, hypot((index % size) - size / 2, floor(index / size) - size / 2)),
    0,
  );
  return ((2 * radius) / size) * 108;
}

beforeAll(() => generateAppIcons('assets/illustrations/app-icon.svg', outputDirectory));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

it('writes the iOS icon without an alpha channel', async () => {
  const icon = await readIcon('icon.png');

  expect(await icon.metadata()).toMatchObject({ hasAlpha: false });
});

it.each(['adaptive-foreground.png', 'adaptive-monochrome.png'])(
  'fits the artwork of %s to the 66 dp safe zone',
  async (fileName) => {
    const diameterDp = await measureArtworkDiameterDp(fileName);

    expect(diameterDp).toBeGreaterThan(48);
    expect(diameterDp).toBeLessThanOrEqual(66);
  },
);
