import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { findWorkletViolations } from "./worklets/findWorkletViolations";

const SOURCE_DIRECTORY = path.join(__dirname, "../src");
const SOURCE_FILES = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
  .filter((fileName) => /(?<!\.test|\.d)\.tsx?$/.test(fileName))
  .map((fileName) => path.join(SOURCE_DIRECTORY, fileName));

const EXAMPLE_FILE = path.join(SOURCE_DIRECTORY, "example.ts");

// Each worklet is checked against what it captures, so by induction all that it reaches is checked.
test("every function that a worklet in src reaches is a worklet", () => {
  const violations = SOURCE_FILES.flatMap((file) =>
    findWorkletViolations(readFileSync(file, "utf8"), file).map(
      (violation) => `${path.relative(SOURCE_DIRECTORY, file)}: ${violation}`,
    ),
  );

  expect(violations).toEqual([]);
});

test("the check accepts plain functions in a gesture that runs on the JavaScript thread", () => {
  const source = "function save() {} Gesture.Tap().runOnJS(true).onEnd(() => save());";

  expect(findWorkletViolations(source, EXAMPLE_FILE)).toEqual([]);
});

test.each([
  {
    mistake: "a plain local function",
    source: "function getValue() {} useDerivedValue(() => getValue());",
    expected: "getValue is not a worklet",
  },
  {
    mistake: "a plain function passed as a callback",
    source: "const double = (value) => 2 * value; useDerivedValue(() => [1].map(double));",
    expected: "double is not a worklet",
  },
  {
    mistake: "a plain function of another module",
    source:
      'import { roundValue } from "./timeline/numbers"; useDerivedValue(() => roundValue(1));',
    expected: "roundValue is not a worklet",
  },
  {
    mistake: "a plain function of a library",
    source: 'import { clamp } from "es-toolkit"; useDerivedValue(() => clamp(2, 0, 1));',
    expected: "clamp is not a worklet",
  },
  {
    mistake: "a plain function in a gesture",
    source: "function save() {} Gesture.Tap().onEnd(() => save());",
    expected: "save is not a worklet",
  },
  {
    mistake: "a callback prop",
    source: "function Slider({ onChange }) { useDerivedValue(() => onChange(1)); }",
    expected: "onChange is not a worklet",
  },
  {
    mistake: "a method of a captured object",
    source: "function Slider(props) { useDerivedValue(() => props.onChange(1)); }",
    expected: "props is not a worklet",
  },
  {
    mistake: "a worklet that is defined after its caller",
    source: 'function run() { "worklet"; getValue(); } function getValue() { "worklet"; }',
    expected: "getValue is captured before its definition",
  },
  {
    mistake: "a captured default parameter",
    source: 'const LIMIT = 1; function getValue(limit = LIMIT) { "worklet"; return limit; }',
    expected: "LIMIT is not defined on the UI runtime",
  },
])("the check reports $mistake", ({ source, expected }) => {
  expect(findWorkletViolations(source, EXAMPLE_FILE)).toEqual([expected]);
});
