import { createStore } from "zustand";

import type { Subscription } from "../src/overlay/EdgeOverlay";
import type { AppLifecycle } from "../src/state/appLifecycle";

export class FakeAppLifecycle implements AppLifecycle {
  private readonly isForeground = createStore(() => true);

  addForegroundListener(listener: (isForeground: boolean) => void): Subscription {
    return { remove: this.isForeground.subscribe(listener) };
  }

  setForeground(isForeground: boolean): void {
    this.isForeground.setState(isForeground);
  }
}
