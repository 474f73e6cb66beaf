import { rotateSize } from "../../src/geometry/rotation";
import type { Rotation } from "../../src/geometry/types";
import { BUILT_IN_LOOKS } from "../../src/look/builtInLooks";
import type { Look } from "../../src/look/look";
import { ROTATIONS } from "../../test/arbitraries";
import { getBuiltInLook } from "../../test/looks";
import { PHONE_DENSITY } from "../../tools/chromium";
import type { SceneRequest } from "../../tools/kotlin/sceneProgram";

type ParityCase = { title: string; request: SceneRequest };

const NATURAL_SIZE_PX = { width: 1080, height: 2400 };

/** A comet's head in a corner and on a side, then Bolt's strike and its fade. */
const PHASES = [0.075, 0.3, 0.78, 0.92];

const UNEQUAL_CORNERS = { cornerTop: 56, cornerBottom: 16 };
const OFF_CENTER_RING = { holeRingOn: true, holeX: 120, holeY: 44, holeRadius: 16 };

function createCase(
  title: string,
  lookName: string,
  overrides: Partial<Look> = {},
  rotation: Rotation = 0,
): ParityCase {
  const { width, height } = rotateSize(NATURAL_SIZE_PX, rotation);
  const display = { widthPx: width, heightPx: height, density: PHONE_DENSITY, rotation };
  const look = { ...getBuiltInLook(lookName), ...overrides };
  return { title, request: { look, display, phases: PHASES } };
}

export const PARITY_CASES: ParityCase[] = [
  ...BUILT_IN_LOOKS.map(({ name }) => createCase(name, name)),
  ...["Comet tail", "Twin drift", "Voltage", "Nebula", "Signal"].map((name) =>
    createCase(`${name} with the ring`, name, OFF_CENTER_RING),
  ),
  ...ROTATIONS.flatMap((rotation) =>
    ["Candy chase", "Twin drift"].map((name) =>
      createCase(
        `${name} with the ring and unequal corners at rotation ${rotation}`,
        name,
        { ...UNEQUAL_CORNERS, ...OFF_CENTER_RING },
        rotation,
      ),
    ),
  ),
  createCase("square corners", "Ember", { cornerTop: 0, cornerBottom: 0 }),
  createCase("the thinnest line", "Nebula", { thickness: 1, haloOn: false }),
  createCase("the largest sizes", "Nebula", {
    thickness: 12,
    haloSize: 24,
    cornerTop: 80,
    cornerBottom: 80,
  }),
];
