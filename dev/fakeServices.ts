import { nativeAppLifecycle } from "../src/state/appLifecycle";
import { FakeAppLifecycle } from "./FakeAppLifecycle";
import { FakeOverlay } from "./FakeOverlay";
import { createDisplayInfo, PHONE_SIZE } from "./simulatedDisplay";

export const lifecycle = new FakeAppLifecycle();
export const overlay = new FakeOverlay(
  lifecycle,
  createDisplayInfo(PHONE_SIZE, window.devicePixelRatio),
);

// A hidden tab stands in for the app in the background.
nativeAppLifecycle.addForegroundListener((isForeground) => lifecycle.setForeground(isForeground));

declare global {
  interface Window {
    /** For the browser console and the Playwright tests. */
    fakeOverlay: FakeOverlay;
  }
}
window.fakeOverlay = overlay;
