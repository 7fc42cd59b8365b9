import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import eras from '@/assets/corpus/eras.json';

const WIDTH_PX = 1800;
const HEIGHT_PX = 800;

/** Renders `<era-id>.svg` of each era in `svgDirectory` to `<era-id>.png` in `outputDirectory`. */
export async function generateIllustrations(
  svgDirectory: string,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(
    eras.map((era) =>
      sharp(path.join(svgDirectory, `${era.id}.svg`))
        .resize(WIDTH_PX, HEIGHT_PX)
        .removeAlpha()
        .png({ compressionLevel: 9 })
        .toFile(path.join(outputDirectory, `${era.id}.png`)),
    ),
  );
}
