import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

export interface InstalledPackage {
  name: string;
  license: string;
  repository?: string;
  directory: string;
}

const lockfileSchema = z.object({
  packages: z.record(
    z.string(),
    z
      .object({
        dev: z.boolean(),
        devOptional: z.boolean(),
        optional: z.boolean(),
        link: z.boolean(),
      })
      .partial(),
  ),
});

const manifestSchema = z.object({
  name: z.string(),
  license: z.string(),
  repository: z
    .union([z.string(), z.object({ url: z.string() }).transform(({ url }) => url)])
    .transform(normalizeRepositoryUrl)
    .optional(),
});

/** Converts a Git URL or npm's `owner/name` shorthand to `host/owner/name`. */
function normalizeRepositoryUrl(url: string): string {
  return url
    .replace(/^(github:)?(?=[\w-]+\/[\w.-]+$)/, 'github.com/')
    .replace(/^([\w+]+:\/\/)?(git@)?/, '')
    .replace(':', '/')
    .replace(/\.git$/, '');
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/**
 * Lists the direct and transitive production dependencies of `projectDirectory`. Optional packages
 * are omitted, so the result is the same on every operating system.
 */
export function readProductionPackages(projectDirectory: string): InstalledPackage[] {
  const lockfile = lockfileSchema.parse(readJson(path.join(projectDirectory, 'package-lock.json')));
  return Object.entries(lockfile.packages)
    .filter(([packagePath]) => packagePath.startsWith('node_modules/'))
    .filter(([, flags]) => !(flags.dev || flags.devOptional || flags.optional || flags.link))
    .map(([packagePath]) => {
      const directory = path.join(projectDirectory, packagePath);
      return { ...manifestSchema.parse(readJson(path.join(directory, 'package.json'))), directory };
    });
}
