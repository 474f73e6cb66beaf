import { ROTATIONS } from "../../test/arbitraries";
import { getPhoneDisplayInfo, rotateDisplayInfo } from "../../test/fixtures/phones";
import { getDisplayCalibration, getNaturalSize } from "./displayCalibration";

const FALLBACK_RADIUS = 30;
const GALAXY_S24 = getPhoneDisplayInfo("Galaxy S24");

describe.each(ROTATIONS)("at rotation %i", (rotation) => {
  test.each`
    name                         | corner             | holeX     | holeY    | holeRadius
    ${"Pixel 9"}                 | ${50.29}           | ${205.52} | ${32.95} | ${16}
    ${"Pixel 9 Pro Fold, inner"} | ${34.87}           | ${815.38} | ${32.82} | ${16.21}
    ${"Pixel 5"}                 | ${FALLBACK_RADIUS} | ${24.73}  | ${24.73} | ${24.73}
    ${"Galaxy S24"}              | ${36}              | ${180}    | ${24.67} | ${9.67}
    ${"Galaxy S23 Ultra"}        | ${3.91}            | ${192}    | ${23.82} | ${9.6}
    ${"Galaxy Z Fold5, cover"}   | ${25.9}            | ${172.38} | ${21.14} | ${11.24}
    ${"Galaxy A55"}              | ${41.96}           | ${192}    | ${19.91} | ${11.73}
    ${"Galaxy A16"}              | ${41.96}           | ${192}    | ${24}    | ${0}
    ${"Galaxy A13 5G"}           | ${FALLBACK_RADIUS} | ${192}    | ${24}    | ${0}
  `("calibrates the $name", ({ name, corner, holeX, holeY, holeRadius }) => {
    expect(getDisplayCalibration(getPhoneDisplayInfo(name, rotation), FALLBACK_RADIUS)).toEqual({
      cornerTop: expect.closeTo(corner),
      cornerBottom: expect.closeTo(corner),
      holeX: expect.closeTo(holeX),
      holeY: expect.closeTo(holeY),
      holeRadius: expect.closeTo(holeRadius),
    });
  });

  function calibrateGalaxyS24(overrides: Partial<typeof GALAXY_S24>) {
    const displayInfo = rotateDisplayInfo({ ...GALAXY_S24, ...overrides }, rotation);
    return getDisplayCalibration(displayInfo, FALLBACK_RADIUS);
  }

  test("top and bottom radii follow the hardware", () => {
    const cornerRadiiPx = { topLeft: 120, topRight: 120, bottomRight: 30, bottomLeft: 30 };

    expect(calibrateGalaxyS24({ cornerRadiiPx })).toMatchObject({
      cornerTop: 40,
      cornerBottom: 10,
    });
  });

  test("a display without a cutout has the default hole", () => {
    expect(calibrateGalaxyS24({ cutoutBoundsPx: null })).toMatchObject({
      holeX: 180,
      holeY: 24,
      holeRadius: 0,
    });
  });

  test("a tall rectangle at the bottom edge has its hole at the inner end", () => {
    const cutoutBoundsPx = { left: 510, top: 2220, right: 570, bottom: 2340 };

    expect(calibrateGalaxyS24({ cutoutBoundsPx })).toMatchObject({ holeY: 750, holeRadius: 10 });
  });

  test("the natural size is that of rotation 0", () => {
    expect(getNaturalSize(rotateDisplayInfo(GALAXY_S24, rotation))).toEqual({
      width: 360,
      height: 780,
    });
  });
});
