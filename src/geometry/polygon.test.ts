import { clipPolygon } from "./polygon";

const TRIANGLE = [
  { x: 0, y: 0 },
  { x: 4, y: 0 },
  { x: 0, y: 4 },
];

test("adds a vertex where an edge crosses the limit", () => {
  expect(clipPolygon(TRIANGLE, { axis: "x", limit: 1, sign: 1 })).toEqual([
    { x: 1, y: 0 },
    { x: 4, y: 0 },
    { x: 1, y: 3 },
  ]);
});

test("keeps a polygon that touches the limit from inside", () => {
  expect(clipPolygon(TRIANGLE, { axis: "y", limit: 4, sign: -1 })).toEqual(TRIANGLE);
});

test("returns no points for a polygon outside the half-plane", () => {
  expect(clipPolygon(TRIANGLE, { axis: "y", limit: 5, sign: 1 })).toEqual([]);
});
