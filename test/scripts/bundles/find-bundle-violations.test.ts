import { findBundleViolations } from '@/scripts/bundles/find-bundle-violations';

function createBundle({ byteCount = 8_000_000, sourcePath = '/app/index.tsx' }) {
  return { byteCount, sourcePaths: ['/index.tsx', sourcePath] };
}

it('accepts production sources at the size limit', () => {
  expect(findBundleViolations(createBundle({}))).toEqual([]);
});

it('accepts a dev directory inside a library', () => {
  const bundle = createBundle({ sourcePath: '/node_modules/expo/dev/index.js' });

  expect(findBundleViolations(bundle)).toEqual([]);
});

it.each([
  '/dev/index.tsx',
  '\\dev\\index.tsx',
  '/test/fakes/clock.ts',
  '/node_modules/react-native-web/dist/index.js',
])('rejects source %s', (sourcePath) => {
  expect(findBundleViolations(createBundle({ sourcePath }))).toEqual([
    expect.stringContaining('is not production code'),
  ]);
});

it('rejects a bundle one byte above 8 MB', () => {
  expect(findBundleViolations(createBundle({ byteCount: 8_000_001 }))).toEqual([
    'Size of 8000001 bytes exceeds the limit of 8000000.',
  ]);
});

it('rejects a source map without the production entry', () => {
  expect(findBundleViolations({ byteCount: 1, sourcePaths: [] })).toEqual([
    'Source map does not list /index.tsx.',
  ]);
});
