import { registerRootComponent } from "expo";

import { createApp } from "./src/createApp";
import { nativeOverlay } from "./src/overlay/nativeOverlay";
import { nativeAppLifecycle } from "./src/state/appLifecycle";
import { AsyncStorageLookStore } from "./src/storage/AsyncStorageLookStore";
import { WindowThemeProvider } from "./src/ui/WindowThemeProvider";

const services = {
  lookStore: new AsyncStorageLookStore(),
  overlay: nativeOverlay,
  lifecycle: nativeAppLifecycle,
};

registerRootComponent(createApp(services, WindowThemeProvider));
