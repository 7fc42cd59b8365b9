import path from 'node:path';

import { generateAppIcons } from './assets/generate-app-icons';
import { generateCorpus } from './assets/generate-corpus';
import { generateIllustrations } from './assets/generate-illustrations';
import { generateLicenses } from './assets/generate-licenses';
import { generateSounds } from './assets/generate-sounds';

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const SVG_DIRECTORY = path.join(ASSETS_DIRECTORY, 'illustrations');
const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'generated');

Promise.all([
  generateCorpus(OUTPUT_DIRECTORY),
  generateLicenses(path.dirname(ASSETS_DIRECTORY), OUTPUT_DIRECTORY),
  generateSounds(path.join(OUTPUT_DIRECTORY, 'sounds')),
  generateIllustrations(SVG_DIRECTORY, path.join(OUTPUT_DIRECTORY, 'illustrations')),
  generateAppIcons(
    path.join(SVG_DIRECTORY, 'app-icon.svg'),
    path.join(OUTPUT_DIRECTORY, 'app-icons'),
  ),
]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
