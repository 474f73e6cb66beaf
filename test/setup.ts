import "react-native-gesture-handler/jestSetup";
import "react-native-worklets";
import { format } from "node:util";

const FRAME_INTERVAL_MS = 16;

// expo-router's testing library installs Reanimated's mock, on which sheets and lists cannot run.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

// react-native-worklets installs a zero-delay requestAnimationFrame, which starves other timers.
globalThis.requestAnimationFrame = (callback) =>
  Number(setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS));
globalThis.cancelAnimationFrame = (handle) => clearTimeout(handle ?? undefined);

const IGNORED_LIBRARY_MESSAGES = [
  // From @gorhom/bottom-sheet: views have no native handles in the test renderer.
  "Couldn't find the scrollable node handle id",
  // From react-native-draggable-flatlist.
  "InteractionManager has been deprecated",
];

// A test fails on any console error or warning. One that expects a message mocks the method itself.
let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ["error", "warn"] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      const message = format(...values);
      if (!IGNORED_LIBRARY_MESSAGES.some((prefix) => message.startsWith(prefix)))
        consoleMessages.push(message);
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join("\n")}`);
  }
});
