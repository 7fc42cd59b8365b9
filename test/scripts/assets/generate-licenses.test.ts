import { readFileSync } from 'node:fs';
import path from 'node:path';

import shippedCatalog from '@/assets/generated/licenses.json';
import { getLicenseText } from '@/lib/profile/license-catalog';
import { dependencies } from '@/package.json';
import { generateLicenses } from '@/scripts/assets/generate-licenses';
import { createTemporaryDirectory } from '@/test/scripts/corpus/fixtures/temporary-directory';

/** Installs `packages` in a temporary project and returns its generated catalog. */
async function generateCatalog(packages) {
  const lockEntries = {};
  const contentByFilePath = {};
  for (const { name, license = 'MIT', repository, flags = {}, files = {} } of packages) {
    const directory = `node_modules/${name}`;
    lockEntries[directory] = flags;
    contentByFilePath[`${directory}/package.json`] = JSON.stringify({ name, license, repository });
    for (const [fileName, content] of Object.entries(files)) {
      contentByFilePath[`${directory}/${fileName}`] = content;
    }
  }
  const projectDirectory = createTemporaryDirectory({
    ...contentByFilePath,
    'package-lock.json': JSON.stringify({ packages: lockEntries }),
  });
  await generateLicenses(projectDirectory, projectDirectory);
  return JSON.parse(readFileSync(path.join(projectDirectory, 'licenses.json'), 'utf8'));
}

test('only production packages are listed', async () => {
  const catalog = await generateCatalog([
    { name: 'runtime' },
    { name: 'linter', flags: { dev: true } },
    { name: 'linux-binary', flags: { optional: true } },
  ]);

  expect(catalog.packages.map(({ name }) => name)).toEqual(['runtime']);
});

describe('two licences that differ only in the copyright notice', () => {
  const packages = [
    { name: 'first', files: { LICENSE: 'Copyright Ann\n\nPermission is\ngranted.\n' } },
    { name: 'second', files: { 'license.md': 'Copyright Bob\r\n\r\nPermission\r\nis granted.' } },
  ];

  test('keep their own notices', async () => {
    const catalog = await generateCatalog(packages);

    expect(catalog.packages.map((entry) => getLicenseText(catalog, entry))).toEqual([
      'Copyright Ann\n\nPermission is granted.',
      'Copyright Bob\n\nPermission is granted.',
    ]);
  });

  test('store the common paragraph once', async () => {
    expect((await generateCatalog(packages)).paragraphs).toHaveLength(3);
  });
});

test.each([
  ['owner/monorepo', 'Copyright Ann'],
  ['owner/unrelated', ''],
])('a package from %s without a licence file has the text "%s"', async (repository, expected) => {
  const catalog = await generateCatalog([
    {
      name: 'core',
      repository: { url: 'git+https://github.com/owner/monorepo.git' },
      files: { LICENSE: 'Copyright Ann' },
    },
    { name: 'plugin', repository },
  ]);

  expect(getLicenseText(catalog, catalog.packages[1])).toBe(expected);
});

test('a font has its own licence rather than that of its package', async () => {
  const catalog = await generateCatalog([
    {
      name: '@expo-google-fonts/noto-serif',
      license: 'MIT AND OFL-1.1',
      files: { LICENSE: 'Code licence', LICENSE_FONT: 'Font licence' },
    },
  ]);

  expect(catalog.fonts).toMatchObject([{ name: 'Noto Serif', license: 'OFL-1.1' }]);
  expect(getLicenseText(catalog, catalog.fonts[0])).toBe('Font licence');
});

test('the shipped catalog has a copyright notice for every direct dependency', () => {
  const namesWithNotice = shippedCatalog.packages
    .filter((entry) => /copyright/i.test(getLicenseText(shippedCatalog, entry)))
    .map(({ name }) => name);

  expect(namesWithNotice).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test('the shipped catalog is smaller than 250 kB', () => {
  expect(Buffer.byteLength(JSON.stringify(shippedCatalog))).toBeLessThan(250_000);
});
