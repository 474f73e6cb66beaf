import type { Page } from "@playwright/test";
import { maxBy, range } from "es-toolkit";
import { PNG } from "pngjs";

import { CORNER_RADIUS, PHONE_SIZE } from "../../dev/simulatedDisplay";
import { createPerimeter, getPerimeterPoint } from "../../src/geometry/perimeter";
import type { RgbColor } from "../../src/look/colors";

const SAMPLE_COUNT = 1000;

/** `position` is a fraction of the perimeter, clockwise from the top center. */
export type EdgeSample = RgbColor & { position: number; brightness: number };

/** Takes a screenshot and reads its pixels along the path that lies `depth` dp inside the edge. */
export async function sampleEdge(page: Page, depth = 1.5): Promise<EdgeSample[]> {
  const image = PNG.sync.read(await page.screenshot());
  const shape = { thickness: 2 * depth, cornerTop: CORNER_RADIUS, cornerBottom: CORNER_RADIUS };
  const perimeter = createPerimeter(shape, PHONE_SIZE, 0);
  return range(SAMPLE_COUNT).map((index) => {
    const position = index / SAMPLE_COUNT;
    const { x, y } = getPerimeterPoint(perimeter, position);
    const [red, green, blue] = image.data.subarray(
      4 * (Math.floor(y) * image.width + Math.floor(x)),
    );
    return { position, red, green, blue, brightness: Math.max(red, green, blue) };
  });
}

export function findBrightestSample(samples: EdgeSample[]): EdgeSample {
  const brightestSample = maxBy(samples, ({ brightness }) => brightness);
  if (brightestSample === undefined) throw new Error("samples is empty");
  return brightestSample;
}

export async function findHead(page: Page): Promise<EdgeSample> {
  return findBrightestSample(await sampleEdge(page));
}

/** Returns the fraction of a lap that the head moves clockwise during `action`. */
export async function measureHeadAdvance(page: Page, action: () => Promise<unknown>) {
  const start = await findHead(page);
  await action();
  return ((await findHead(page)).position - start.position + 1) % 1;
}
