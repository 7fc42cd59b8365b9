import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { LicenseCatalog, LicenseEntry } from '@/lib/profile/license-catalog';

import { type InstalledPackage, readProductionPackages } from './production-packages';

interface LicenseDocument extends Omit<LicenseEntry, 'paragraphIndexes'> {
  paragraphs: string[];
}

const PACKAGE_LICENSE_PATTERN = /^(licen[cs]e(?!_font)|copying|notice|unlicense)/i;
const FONT_LICENSE_PATTERN = /^LICENSE_FONT$/;
const FONT_PACKAGE_PREFIX = '@expo-google-fonts/';

/** Reads the matching files as paragraphs without hard line breaks, which a phone would rewrap. */
function readParagraphs(directory: string, fileNamePattern: RegExp): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileNamePattern.test(fileName))
    .flatMap((fileName) => readFileSync(path.join(directory, fileName), 'utf8').split(/\n\s*\n/))
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{3,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter((paragraph) => paragraph !== '');
}

function readPackageLicense({ directory, ...manifest }: InstalledPackage): LicenseDocument {
  return { ...manifest, paragraphs: readParagraphs(directory, PACKAGE_LICENSE_PATTERN) };
}

function readFontLicense({ name, license, directory }: InstalledPackage): LicenseDocument {
  const familyName = name.slice(FONT_PACKAGE_PREFIX.length).replaceAll('-', ' ');
  return {
    name: familyName.replace(/\b\w/g, (initial) => initial.toUpperCase()),
    // The MIT term covers the package's JavaScript, which has its own entry.
    license: license.replace('MIT AND ', ''),
    paragraphs: readParagraphs(directory, FONT_LICENSE_PATTERN),
  };
}

/** Gives a package without a licence file the text of another package from the same monorepo. */
function inheritRepositoryText(
  document: LicenseDocument,
  documents: LicenseDocument[],
): LicenseDocument {
  if (document.paragraphs.length > 0 || document.repository === undefined) {
    return document;
  }
  const sibling = documents.find(
    ({ repository, license, paragraphs }) =>
      repository === document.repository && license === document.license && paragraphs.length > 0,
  );
  return { ...document, paragraphs: sibling?.paragraphs ?? [] };
}

/** Merges the installed versions of a package whose licences are identical. */
function removeDuplicates(documents: LicenseDocument[]): LicenseDocument[] {
  const getKey = ({ name, paragraphs }: LicenseDocument): string => [name, ...paragraphs].join();
  return [...new Map(documents.map((document) => [getKey(document), document])).values()];
}

function createCatalog(fonts: LicenseDocument[], packages: LicenseDocument[]): LicenseCatalog {
  const uniqueParagraphs = [
    ...new Set([...fonts, ...packages].flatMap((document) => document.paragraphs)),
  ];
  const createEntries = (documents: LicenseDocument[]): LicenseEntry[] =>
    removeDuplicates(documents)
      .sort((first, second) => first.name.localeCompare(second.name, 'en'))
      .map(({ paragraphs, ...fields }) => ({
        ...fields,
        paragraphIndexes: paragraphs.map((paragraph) => uniqueParagraphs.indexOf(paragraph)),
      }));
  return {
    fonts: createEntries(fonts),
    packages: createEntries(packages),
    paragraphs: uniqueParagraphs,
  };
}

/** Writes the licences of `projectDirectory`'s production packages and fonts to `licenses.json`. */
export async function generateLicenses(
  projectDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const installedPackages = readProductionPackages(projectDirectory);
  const fontPackages = installedPackages.filter(({ name }) => name.startsWith(FONT_PACKAGE_PREFIX));
  const documents = installedPackages.map(readPackageLicense);
  const catalog = createCatalog(
    fontPackages.map(readFontLicense),
    documents.map((document) => inheritRepositoryText(document, documents)),
  );

  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'licenses.json'), JSON.stringify(catalog));
}
