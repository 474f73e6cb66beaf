import { convertToRGBA } from "react-native-reanimated";

import { createWindowMetrics, PHONE_SIZE } from "../../dev/simulatedDisplay";
import { getContrastRatio, MIN_TEXT_CONTRAST } from "../../test/contrast";
import { createTheme, type ColorName } from "./theme";

const { colors } = createTheme(createWindowMetrics(PHONE_SIZE, 1));

/** Composites `layerNames`, lowest first, over black. */
function compositeLayers(layerNames: ColorName[]) {
  let channels = [0, 0, 0];
  for (const name of layerNames) {
    const [red, green, blue, alpha] = convertToRGBA(colors[name]);
    channels = channels.map(
      (channel, index) => [red, green, blue][index] * 255 * alpha + channel * (1 - alpha),
    );
  }
  return channels;
}

// Each text color on the surface that gives it the least contrast.
test.each<[ColorName, ColorName[]]>([
  ["primary", ["sheet", "control"]],
  ["secondary", ["raised"]],
  ["success", ["surface"]],
  ["warning", ["surface"]],
  ["error", ["sheet", "control"]],
  ["onPrimary", ["error"]],
])("%s text on %j has enough contrast", (textColor, layerNames) => {
  const ratio = getContrastRatio(
    compositeLayers([...layerNames, textColor]),
    compositeLayers(layerNames),
  );

  expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
