import { throttle } from "es-toolkit/function/throttle";
import { isEqual } from "es-toolkit/predicate/isEqual";

import type { Look } from "../look/look";
import type { EdgeOverlay } from "../overlay/EdgeOverlay";
import { logFailure } from "./errors";
import { selectActiveLook, selectIsOverlayRunning, selectIsStorageUnreadable } from "./selectors";
import type { RootState, RootStore } from "./store";

/** Limits rebuilds of the light to 20 a second during a drag. */
const REBUILD_INTERVAL_MS = 50;

/** Keeps `displayedLook` equal to the draft, or to the active look while there is no draft. */
export function syncDisplayedLook(store: RootStore): void {
  const setDisplayedLook = throttle(
    (displayedLook: Look) => store.setState({ displayedLook }),
    REBUILD_INTERVAL_MS,
  );
  store.subscribe((state) => state.draft?.look ?? selectActiveLook(state), setDisplayedLook, {
    equalityFn: isEqual,
    fireImmediately: true,
  });
}

/** Sends each change of the active look to an enabled overlay. */
export function syncOverlayLook(store: RootStore, overlay: EdgeOverlay): void {
  function sendLook(look: Look): void {
    if (store.getState().statusReport.overlayEnabled) overlay.update(look).catch(logFailure);
  }
  // After a failed read the active look is a fallback, which must not replace the overlay's look.
  const fireImmediately = !selectIsStorageUnreadable(store.getState());
  store.subscribe(selectActiveLook, sendLook, { equalityFn: isEqual, fireImmediately });
}

function selectOverlayDraft(state: RootState): Look | null {
  const isDraftOnOverlay =
    state.draft !== null && state.isForeground && selectIsOverlayRunning(state);
  return isDraftOnOverlay ? state.displayedLook : null;
}

/** Shows the draft on a running overlay, which replaces the in-app preview. */
export function syncOverlayDraft(store: RootStore, overlay: EdgeOverlay): void {
  store.subscribe(selectOverlayDraft, (look) => {
    overlay.previewDraft(look).catch(logFailure);
  });
}
