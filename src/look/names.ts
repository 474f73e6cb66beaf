import { MAX_NAME_LENGTH } from "./limits";

export type NameError = "empty" | "tooLong";

const LINE_BREAK_OR_TAB_PATTERN = /[\t\n\r\u2028\u2029]+/g;

/** At most three digits, so that a year in a name is not taken for a copy number. */
const COPY_SUFFIX_PATTERN = / \(\d{1,3}\)$/;

/** White space, zero-width characters, direction marks and variation selectors have no glyph. */
const BLANK_NAME_PATTERN = /^(?:[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u3164]|\uFE0F)*$/;

/** Returns `text` on one line, trimmed and in Unicode normalization form C. */
export function normalizeName(text: string): string {
  return text.replace(LINE_BREAK_OR_TAB_PATTERN, " ").trim().normalize("NFC");
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the rule that a normalized `name` violates, or null if it is valid. */
export function getNameError(name: string): NameError | null {
  if (BLANK_NAME_PATTERN.test(name)) return "empty";
  if (countCodePoints(name) > MAX_NAME_LENGTH) return "tooLong";
  return null;
}

function setCopyNumber(name: string, copyNumber: number): string {
  const suffix = ` (${copyNumber})`;
  const baseName = name.replace(COPY_SUFFIX_PATTERN, "");
  const baseCodePoints = Array.from(baseName).slice(0, MAX_NAME_LENGTH - suffix.length);
  return baseCodePoints.join("").trimEnd() + suffix;
}

/** Returns `name` with the lowest suffix, if any, that no entry of `existingNames` has, ignoring case. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  const lowerCaseNames = new Set(existingNames.map((existingName) => existingName.toLowerCase()));
  let uniqueName = name;
  for (let copyNumber = 2; lowerCaseNames.has(uniqueName.toLowerCase()); copyNumber++) {
    uniqueName = setCopyNumber(name, copyNumber);
  }
  return uniqueName;
}
