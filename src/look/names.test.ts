import { createUniqueName, getNameError, normalizeName } from "./names";

test.each([
  ["trims white space", "  Night \n", "Night"],
  ["composes accents", "Cafe\u0301", "Caf\u00E9"],
  ["joins pasted lines", "Night\r\nsky", "Night sky"],
])("normalizeName %s", (_description, text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});

test.each([
  ["an empty name", "", "empty"],
  ["a name without a visible character", "\u200B\u200D", "empty"],
  ["31 code points", "a".repeat(31), "tooLong"],
  ["30 emoji", "🌊".repeat(30), null],
  ["one character of another script", "夜", null],
])("getNameError of %s", (_description, name, expectedError) => {
  expect(getNameError(name)).toBe(expectedError);
});

test.each([
  ["keeps an unused name", "Night", ["Dawn"], "Night"],
  ["ignores case", "night", ["NIGHT"], "night (2)"],
  ["takes the next free number", "Night", ["Night", "Night (2)"], "Night (3)"],
  ["replaces an existing suffix", "Night (2)", ["Night (2)"], "Night (3)"],
  ["keeps a year in parentheses", "Trip (2026)", ["Trip (2026)"], "Trip (2026) (2)"],
  [
    "shortens the base by code points",
    "🌊".repeat(30),
    ["🌊".repeat(30)],
    `${"🌊".repeat(26)} (2)`,
  ],
])("createUniqueName %s", (_description, name, existingNames, expectedName) => {
  expect(createUniqueName(name, existingNames)).toBe(expectedName);
});
