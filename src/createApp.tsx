import { ExpoRoot, SplashScreen } from "expo-router";
import type { ComponentType, PropsWithChildren } from "react";

import { AppProviders } from "./AppProviders";
import { logFailure } from "./state/errors";
import { launchStore } from "./state/launchStore";
import type { Services } from "./state/services";
import { createRootStore } from "./state/store";

/** `WindowProvider` must provide the theme, which includes the window's size and insets. */
export function createApp(
  services: Services,
  WindowProvider: ComponentType<PropsWithChildren>,
): ComponentType {
  // The root layout hides the splash screen, and it mounts only after the launch.
  SplashScreen.preventAutoHideAsync().catch(logFailure);
  const store = createRootStore(services);
  launchStore(store, services).catch(logFailure);
  const routes = require.context("./app");

  return function App() {
    return (
      <WindowProvider>
        <AppProviders store={store}>
          <ExpoRoot context={routes} />
        </AppProviders>
      </WindowProvider>
    );
  };
}
