import { Dimensions } from "react-native";

import { nativeAppLifecycle } from "../src/state/appLifecycle";
import { FakeAppLifecycle } from "./FakeAppLifecycle";
import { FakeOverlay } from "./FakeOverlay";
import { getPhoneLayout } from "./phoneLayout";
import { createDisplayInfo } from "./simulatedDisplay";

export const lifecycle = new FakeAppLifecycle();
export const overlay = new FakeOverlay(
  lifecycle,
  createDisplayInfo(getPhoneLayout(Dimensions.get("window")), window.devicePixelRatio),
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
