import { orderBy } from "es-toolkit/array/orderBy";
import { isEqual } from "es-toolkit/predicate/isEqual";

import type { Look } from "../look/look";
import { DEFAULT_APP_STATE, type AppState } from "../storage/appState";
import { logFailure } from "./errors";
import type { SliceContext } from "./store";

/** The in-memory copy of what `LookStore` holds. */
export type StorageSlice = {
  /** Newest first. */
  userLooks: Look[];
  appState: AppState;
  areLooksUnreadable: boolean;
  isAppStateUnreadable: boolean;
  /** Never rejects: a failed read sets its flag and keeps the current values. */
  loadStorage: () => Promise<void>;
  reloadUserLooks: () => Promise<void>;
  /**
   * A failed read hides stored applied edits behind the fallback look. This repeats such a read, and
   * rejects if it fails again, so it must precede any change of the active look.
   */
  recoverAppliedEdits: () => Promise<void>;
  /** For the user's choices: `patch` takes effect only after it is stored. */
  writeAppState: (patch: Partial<AppState>) => Promise<void>;
  /** For values that can be derived again: `patch` takes effect at once; a failed write is logged. */
  cacheAppState: (patch: Partial<AppState>) => void;
};

export function createStorageSlice(context: SliceContext): StorageSlice {
  const { lookStore, getState, setState, runExclusively } = context;

  async function reloadAppState(): Promise<void> {
    setState({ appState: await lookStore.getState(), isAppStateUnreadable: false });
  }

  async function reloadUserLooks(): Promise<void> {
    const { looks, isCorrupt } = await lookStore.list();
    setState({ userLooks: orderBy(looks, ["createdAt"], ["desc"]), areLooksUnreadable: isCorrupt });
  }

  function recordReadFailure(
    error: unknown,
    flag: "areLooksUnreadable" | "isAppStateUnreadable",
  ): void {
    logFailure(error);
    setState({ [flag]: true });
  }

  return {
    userLooks: [],
    appState: DEFAULT_APP_STATE,
    areLooksUnreadable: false,
    isAppStateUnreadable: false,

    loadStorage: () =>
      runExclusively(async () => {
        await reloadUserLooks().catch((error) => recordReadFailure(error, "areLooksUnreadable"));
        await reloadAppState().catch((error) => recordReadFailure(error, "isAppStateUnreadable"));
      }),

    reloadUserLooks,

    recoverAppliedEdits: () =>
      runExclusively(async () => {
        if (getState().isAppStateUnreadable) await reloadAppState();
        const { areLooksUnreadable, appState } = getState();
        if (areLooksUnreadable && appState.appliedDraft !== null) await reloadUserLooks();
      }),

    writeAppState: async (patch) => {
      await lookStore.setState(patch);
      setState({ appState: { ...getState().appState, ...patch } });
    },

    cacheAppState: (patch) => {
      const appState = { ...getState().appState, ...patch };
      if (isEqual(appState, getState().appState)) return;
      setState({ appState });
      lookStore.setState(patch).catch(logFailure);
    },
  };
}
