import { createLook, getBuiltInLook } from "../../test/looks";
import { BUILT_IN_LOOKS } from "./builtInLooks";
import { lookSchema } from "./look";

test.each(BUILT_IN_LOOKS)("$name resolves to a valid look", ({ name }) => {
  expect(lookSchema.safeParse(getBuiltInLook(name)).error).toBeUndefined();
});

test.each([
  { name: "" },
  { effect: "strobe" },
  { colors: [] },
  { colors: Array(7).fill("#FFFFFF") },
  { colors: ["#ffffff"] },
  { speed: 0 },
  { speed: 2.5 },
  { speed: 11 },
  { thickness: 0.5 },
  { thickness: 12.5 },
  { tailLength: 4 },
  { tailLength: 101 },
  { cornerTop: -1 },
  { cornerBottom: 81 },
  { haloSize: 1 },
  { haloSize: 25 },
  { holeRadius: 41 },
  { holeX: Number.NaN },
])("lookSchema rejects %j", (overrides) => {
  expect(lookSchema.safeParse({ ...createLook(), ...overrides }).success).toBe(false);
});
