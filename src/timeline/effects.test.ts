import { createLook } from "../../test/looks";
import type { Look } from "../look/look";
import { compileTimeline } from "./compileTimeline";
import { sampleStops } from "./gradients";
import { sampleKeyframes } from "./keyframes";
import { createFractions } from "./numbers";
import type { Layer } from "./timeline";

const COLORS = ["#FF0000", "#00FF00", "#0000FF"];
const RED = { red: 255, green: 0, blue: 0 };
const GREEN = { red: 0, green: 255, blue: 0 };
const BLUE = { red: 0, green: 0, blue: 255 };

/** The default `tailLength` of 50 is a quarter of the path. */
function compileLayers(overrides: Partial<Look>) {
  return compileTimeline(createLook({ colors: COLORS, tailLength: 50, ...overrides })).layers;
}

/** Returns the line's color at `pathPosition` by the formula that both renderers implement. */
function sampleLine(layer: Layer, phase: number, pathPosition: number) {
  const { position, opacity } = sampleKeyframes(layer.keyframes, phase);
  const mirroredPosition = layer.isMirrored
    ? Math.min(pathPosition, 1 - pathPosition)
    : pathPosition;
  const color = sampleStops(
    layer.strokes[1].stops,
    (position - mirroredPosition) / layer.repeatLength,
  );
  return {
    red: Math.round(color.red),
    green: Math.round(color.green),
    blue: Math.round(color.blue),
    alpha: color.alpha * opacity,
  };
}

describe("Comet", () => {
  const [layer] = compileLayers({ effect: "comet" });

  test("maps its colors from the head to the tail's end", () => {
    const colors = [0.5, 0.375, 0.25].map((position) => sampleLine(layer, 0.5, position));

    expect(colors).toMatchObject([RED, GREEN, BLUE]);
  });

  test("fades linearly over tailLength percent of half the path", () => {
    const alphas = createFractions(4).map(
      (fraction) => sampleLine(layer, 0.5, 0.5 - fraction / 4).alpha,
    );

    expect(alphas).toEqual([1, 0.75, 0.5, 0.25, 0]);
  });

  test("is dark ahead of the head", () => {
    expect(sampleLine(layer, 0.5, 0.501).alpha).toBe(0);
  });

  test("continues its tail across the top center", () => {
    expect(sampleLine(layer, 0.0625, 0.9375)).toEqual({ ...GREEN, alpha: 0.5 });
  });

  test("fades only in opacity with a single color", () => {
    const [singleColorLayer] = compileLayers({ effect: "comet", colors: ["#FF0000"] });

    expect(sampleLine(singleColorLayer, 0.5, 0.375)).toEqual({ ...RED, alpha: 0.5 });
  });
});

describe("Twin", () => {
  const [layer] = compileLayers({ effect: "twin" });

  test("moves its heads from the top center to the bottom center", () => {
    const positions = [0, 0.5, 1].map((phase) => sampleKeyframes(layer.keyframes, phase).position);

    expect(positions).toEqual([0, expect.closeTo(0.25), 0.5]);
  });

  test.each([0.125, 0.875])(
    "has the middle of a tail at position %f at half its period",
    (position) => {
      expect(sampleLine(layer, 0.5, position)).toEqual({ ...GREEN, alpha: expect.closeTo(0.5) });
    },
  );

  test("finishes the old tails while new heads start", () => {
    expect(sampleLine(layer, 0.25, 0.5).alpha).toBeCloseTo(0.5);
  });
});

describe("Bolt", () => {
  const [restLayer, strikeLayer] = compileLayers({ effect: "bolt" });
  const getAlphas = (layer: Layer, phase: number) =>
    createFractions(20).map((position) => sampleLine(layer, phase, position).alpha);

  test("keeps an outline at 15% opacity", () => {
    expect(new Set(getAlphas(restLayer, 0.3))).toEqual(new Set([0.15]));
  });

  test.each([0, 0.35, 0.7, 1])("shows no strike at phase %f", (phase) => {
    expect(Math.max(...getAlphas(strikeLayer, phase))).toBe(0);
  });

  test("has struck only the upper half midway through the strike", () => {
    const litStates = [0.2, 0.3, 0.7, 0.8].map(
      (position) => sampleLine(strikeLayer, 0.775, position).alpha > 0,
    );

    expect(litStates).toEqual([true, false, false, true]);
  });

  test("covers the whole perimeter at 85% of the period", () => {
    expect(Math.min(...getAlphas(strikeLayer, 0.85))).toBe(0.5);
  });
});

test("Pulse has an opacity of 0.3 + 0.7 * (0.5 - 0.5 * cos(2 * pi * phase))", () => {
  const [layer] = compileLayers({ effect: "pulse" });

  for (const phase of createFractions(100)) {
    const expectedOpacity = 0.3 + 0.7 * (0.5 - 0.5 * Math.cos(2 * Math.PI * phase));
    expect(sampleLine(layer, phase, 0.4).alpha).toBeCloseTo(expectedOpacity, 2);
  }
});

test("Flow moves its gradient clockwise by one path length per period", () => {
  const [layer] = compileLayers({ effect: "flow" });

  expect(sampleLine(layer, 0.25, 0.375)).toEqual(sampleLine(layer, 0, 0.125));
});

test("Steady is the same at every phase", () => {
  const [layer] = compileLayers({ effect: "steady" });

  expect(sampleLine(layer, 0.6, 0.125)).toEqual(sampleLine(layer, 0, 0.125));
});

describe.each(["pulse", "flow", "steady"] as const)("the outline of %s", (effect) => {
  const [layer] = compileLayers({ effect });

  test("spreads all colors around the path", () => {
    const colors = [0, 2 / 3, 1 / 3].map((position) => sampleLine(layer, 0, position));

    expect(colors).toMatchObject([RED, GREEN, BLUE]);
  });

  test("has no seam at the top center", () => {
    expect(sampleLine(layer, 0, 0.0001)).toEqual(sampleLine(layer, 0, 0.9999));
  });
});
