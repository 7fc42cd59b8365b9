const MAX_BUNDLE_BYTES = 8_000_000;

/** Metro writes source paths with a leading separator, relative to the repository root. */
const PRODUCTION_ENTRY_PATH = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\/|\/node_modules\/react-native-web\//;

export interface NativeBundle {
  byteCount: number;
  /** The `sources` field of the bundle's source map. */
  sourcePaths: readonly string[];
}

/** Returns one message for each reason why `bundle` must not be released. */
export function findBundleViolations(bundle: NativeBundle): string[] {
  const sourcePaths = bundle.sourcePaths.map((sourcePath) => sourcePath.replaceAll('\\', '/'));
  const violations = sourcePaths
    .filter((sourcePath) => FORBIDDEN_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `Source ${sourcePath} is not production code.`);

  // Also detects a change of the path format, after which the pattern would match nothing.
  if (!sourcePaths.includes(PRODUCTION_ENTRY_PATH)) {
    violations.push(`Source map does not list ${PRODUCTION_ENTRY_PATH}.`);
  }
  if (bundle.byteCount > MAX_BUNDLE_BYTES) {
    violations.push(`Size of ${bundle.byteCount} bytes exceeds the limit of ${MAX_BUNDLE_BYTES}.`);
  }
  return violations;
}
