import { AppState } from "react-native";

import type { Subscription } from "../overlay/EdgeOverlay";

export interface AppLifecycle {
  addForegroundListener(listener: (isForeground: boolean) => void): Subscription;
}

export const nativeAppLifecycle: AppLifecycle = {
  addForegroundListener: (listener) =>
    AppState.addEventListener("change", (status) => listener(status === "active")),
};
