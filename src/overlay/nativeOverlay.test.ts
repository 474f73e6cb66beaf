import { readFileSync } from "node:fs";
import path from "node:path";

import { edgeOverlayModule } from "../../modules/edge-overlay";
import { createLook } from "../../test/looks";
import { nativeOverlay } from "./nativeOverlay";
import { serializeLook } from "./serializeLook";

jest.mock("../../modules/edge-overlay", () => ({ edgeOverlayModule: {} }));

const KOTLIN_MODULE_PATH = path.resolve(
  __dirname,
  "../../modules/edge-overlay/android/src/main/java/app/rimlight/overlay/EdgeOverlayModule.kt",
);

function mockNativeFunction(functionName: string) {
  const nativeFunction = jest.fn();
  Object.assign(edgeOverlayModule, { [functionName]: nativeFunction });
  return nativeFunction;
}

test.each(["start", "update", "previewDraft"] as const)(
  "%s sends the serialized look",
  async (functionName) => {
    const nativeFunction = mockNativeFunction(functionName);
    const look = createLook();

    await nativeOverlay[functionName](look);

    expect(nativeFunction.mock.calls).toEqual([[serializeLook(look)]]);
  },
);

test("previewDraft sends null to clear the draft", async () => {
  const nativeFunction = mockNativeFunction("previewDraft");

  await nativeOverlay.previewDraft(null);

  expect(nativeFunction.mock.calls).toEqual([[null]]);
});

test.each([
  "stop",
  "canDraw",
  "getStatus",
  "getDisplayInfo",
  "getPermissions",
  "requestNotificationPermission",
  "openOverlaySettings",
  "openNotificationSettings",
  "openAppSettings",
] as const)("%s returns the promise of the native function", (functionName) => {
  const nativePromise = Promise.resolve();
  mockNativeFunction(functionName).mockReturnValue(nativePromise);

  expect(nativeOverlay[functionName]()).toBe(nativePromise);
});

test("addListener returns the native subscription", () => {
  const subscription = { remove: jest.fn() };
  const nativeFunction = mockNativeFunction("addListener").mockReturnValue(subscription);
  const listener = jest.fn();

  expect(nativeOverlay.addListener("statusChanged", listener)).toBe(subscription);
  expect(nativeFunction).toHaveBeenCalledWith("statusChanged", listener);
});

test("the Kotlin module defines exactly the functions that the adapter calls", () => {
  const matches = readFileSync(KOTLIN_MODULE_PATH, "utf8").matchAll(/AsyncFunction.*?\("(\w+)"\)/g);
  const definedNames = Array.from(matches, (match) => match[1]);

  // Expo gives every module its addListener.
  expect(new Set([...definedNames, "addListener"])).toEqual(new Set(Object.keys(nativeOverlay)));
});
