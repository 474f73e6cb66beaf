import { logFailure } from "./errors";
import { syncDisplayedLook, syncOverlayDraft, syncOverlayLook } from "./lightSubscriptions";
import { selectIsOverlayRunning } from "./selectors";
import type { Services } from "./services";
import type { RootStore } from "./store";

function refreshPlatformState(store: RootStore): Promise<unknown> {
  const { refreshDisplayInfo, refreshOverlay } = store.getState();
  return Promise.all([refreshDisplayInfo(), refreshOverlay()]);
}

function subscribeToPlatformEvents(store: RootStore, { overlay, lifecycle }: Services): void {
  const { setDisplayInfo, refreshPermissions, setNotice } = store.getState();
  overlay.addListener("displayChanged", setDisplayInfo);
  overlay.addListener("statusChanged", (statusReport) => {
    store.setState({ statusReport });
    // In split screen a permission can change while the app stays in the foreground.
    if (store.getState().isForeground) refreshPermissions().catch(logFailure);
  });
  lifecycle.addForegroundListener((isForeground) => {
    if (isForeground) refreshPlatformState(store).catch(logFailure);
    else setNotice(null);
  });
}

/** Handles a status only in the foreground, so the screen turning on and off causes no write. */
function subscribeToForegroundStatus(store: RootStore): void {
  store.subscribe(
    (state) => (state.isForeground ? state.statusReport : null),
    (report) => {
      if (report === null) return;
      const state = store.getState();
      state.cacheAppState({ overlayEnabled: report.overlayEnabled, overlayStatus: report.status });
      if (selectIsOverlayRunning(state))
        state.requestNotificationPermissionOnce().catch(logFailure);
    },
    { fireImmediately: true },
  );
}

/** Loads the stored and native state. The subscriptions last as long as the JavaScript runtime. */
export async function launchStore(store: RootStore, services: Services): Promise<void> {
  services.lifecycle.addForegroundListener((isForeground) => store.setState({ isForeground }));
  await store.getState().loadStorage();
  subscribeToPlatformEvents(store, services);
  await refreshPlatformState(store).catch(logFailure);
  subscribeToForegroundStatus(store);
  syncOverlayLook(store, services.overlay);
  syncOverlayDraft(store, services.overlay);
  syncDisplayedLook(store);
}
