import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findBundleViolations, type NativeBundle } from './bundles/find-bundle-violations';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') {
    exportArguments.push('--no-bytecode');
  }
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    stdio: 'inherit',
  });
}

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function readBundle(relativePath: string): NativeBundle {
  return {
    byteCount: statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
    sourcePaths: sourceMapSchema.parse(readExportedJson(`${relativePath}.map`)).sources,
  };
}

exportBundles();

const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));
for (const platform of PLATFORMS) {
  const bundle = readBundle(fileMetadata[platform].bundle);
  const megabytes = (bundle.byteCount / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${bundle.sourcePaths.length} source files`);

  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
