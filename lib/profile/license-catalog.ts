export interface LicenseEntry {
  name: string;
  /** An SPDX expression. */
  license: string;
  repository?: string;
  /** Indexes into `LicenseCatalog.paragraphs`. Empty if the package publishes no licence text. */
  paragraphIndexes: number[];
}

/** The format of `assets/generated/licenses.json`. */
export interface LicenseCatalog {
  fonts: LicenseEntry[];
  packages: LicenseEntry[];
  /** Each distinct paragraph once: most licence texts differ only in the copyright notice. */
  paragraphs: string[];
}

export function getLicenseText(catalog: LicenseCatalog, entry: LicenseEntry): string {
  return entry.paragraphIndexes.map((index) => catalog.paragraphs[index]).join('\n\n');
}
