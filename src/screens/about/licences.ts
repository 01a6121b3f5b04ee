import texts from './licenceTexts.json';
import notices from './packageNotices.json';

export interface PackageNotice {
  /** The npm package name. */
  name: string;
  /** Replaces `name` for the typeface and the icon set. */
  displayName?: string;
  /** SPDX identifiers, from the package's `package.json` and its licence files. */
  licences: string[];
  copyright: string;
}

/** One notice for each runtime dependency. */
export const PACKAGE_NOTICES: readonly PackageNotice[] = notices;

/** Indexed by SPDX identifier. */
export const LICENCE_TEXTS: Readonly<Record<string, string>> = texts;
