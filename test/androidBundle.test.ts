import { exportAndroidBundle } from "../tools/androidBundle";

const EXPORT_TIMEOUT_MS = 600_000;

let sourcePaths: string[] = [];

beforeAll(() => {
  ({ sourcePaths } = exportAndroidBundle());
}, EXPORT_TIMEOUT_MS);

test("the Android bundle contains the routes and the native module's binding", () => {
  expect(sourcePaths).toEqual(
    expect.arrayContaining(["/src/app/index.tsx", "/modules/edge-overlay/index.ts"]),
  );
});

test("the Android bundle contains no development or test code", () => {
  const developmentPattern = /^\/(dev|test|e2e|tools)\/|\.test\.tsx?$/;

  expect(sourcePaths.filter((sourcePath) => developmentPattern.test(sourcePath))).toEqual([]);
});
