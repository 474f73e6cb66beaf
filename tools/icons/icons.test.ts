import { readFileSync } from "node:fs";
import path from "node:path";
import { PNG } from "pngjs";

import { ICONS, PROJECT_ROOT, renderIcon } from "./icons";

/** The rasterizer rounds differently on different processors. */
const MAX_CHANNEL_DIFFERENCE = 3;

function readPremultipliedChannels(png: Buffer) {
  const { data } = PNG.sync.read(png);
  return Uint8Array.from(data, (value, index) => {
    const alphaIndex = index - (index % 4) + 3;
    return index === alphaIndex ? value : (value * data[alphaIndex]) / 255;
  });
}

test.each(ICONS)("$outputPath matches assets/mark.svg", (icon) => {
  const expected = readPremultipliedChannels(renderIcon(icon));

  const actual = readPremultipliedChannels(readFileSync(path.join(PROJECT_ROOT, icon.outputPath)));

  const mismatchIndex = actual.findIndex(
    (value, index) => Math.abs(value - expected[index]) > MAX_CHANNEL_DIFFERENCE,
  );
  expect(actual.length).toBe(expected.length);
  expect(mismatchIndex).toBe(-1);
});
