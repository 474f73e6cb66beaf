import { simplifyStops, subdivideStops } from "./resampleStops";

function createStop(offset: number, blue: number, alpha = 1) {
  return { offset, red: 0, green: 0, blue, alpha };
}

test("subdivideStops keeps a transparent stop's color under premultiplied interpolation", () => {
  const stops = subdivideStops([createStop(0, 0, 1), createStop(1, 255, 0)]);

  const midpointErrors = stops.slice(1).map((end, index) => {
    const start = stops[index];
    const offset = (start.offset + end.offset) / 2;
    const premultipliedBlue = (start.blue * start.alpha + end.blue * end.alpha) / 2;
    return Math.abs(premultipliedBlue - 255 * offset * (1 - offset));
  });
  expect(Math.max(...midpointErrors)).toBeLessThanOrEqual(1);
});

test("subdivideStops adds nothing where only the color or only the alpha changes", () => {
  const stops = [createStop(0, 0), createStop(0.5, 255), createStop(1, 255, 0)];

  expect(subdivideStops(stops)).toEqual(stops);
});

test("simplifyStops removes a stop on the line between its neighbors", () => {
  const stops = [createStop(0, 0), createStop(0.25, 50), createStop(0.5, 100), createStop(1, 0)];

  expect(simplifyStops(stops)).toEqual([stops[0], stops[2], stops[3]]);
});

test("simplifyStops keeps both stops of a hard edge", () => {
  const stops = [createStop(0, 0), createStop(0.5, 0), createStop(0.5, 255), createStop(1, 255)];

  expect(simplifyStops(stops)).toEqual(stops);
});
