import { randomUUID } from "node:crypto";

import { BUILT_IN_LOOKS, DEFAULT_LOOK, resolveBuiltInLook } from "../src/look/builtInLooks";
import type { Calibration, Look } from "../src/look/look";

export const TEST_CALIBRATION: Calibration = {
  cornerTop: 40,
  cornerBottom: 40,
  holeRingOn: false,
  holeX: 206,
  holeY: 28,
  holeRadius: 12,
};

/** Creates a valid user look with Comet tail's appearance, then applies `overrides`. */
export function createLook(overrides: Partial<Look> = {}): Look {
  return {
    ...DEFAULT_LOOK,
    ...TEST_CALIBRATION,
    id: randomUUID(),
    name: "Night",
    builtIn: false,
    createdAt: 1_000,
    updatedAt: 1_000,
    ...overrides,
  };
}

export function getBuiltInLook(name: string): Look {
  const builtInLook = BUILT_IN_LOOKS.find((look) => look.name === name);
  if (builtInLook === undefined) throw new Error(`No built-in look has name "${name}"`);
  return resolveBuiltInLook(builtInLook, TEST_CALIBRATION);
}
