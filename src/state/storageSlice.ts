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
  /** For the user's choices: `patch` takes effect only after it is stored. */
  writeAppState: (patch: Partial<AppState>) => Promise<void>;
  /** For values that can be derived again: `patch` takes effect at once; a failed write is logged. */
  cacheAppState: (patch: Partial<AppState>) => void;
};

export function createStorageSlice(context: SliceContext): StorageSlice {
  const { lookStore, getState, setState, runExclusively } = context;

  async function loadUserLooks(): Promise<void> {
    try {
      await getState().reloadUserLooks();
    } catch (error) {
      logFailure(error);
      setState({ areLooksUnreadable: true });
    }
  }

  async function loadAppState(): Promise<void> {
    try {
      setState({ appState: await lookStore.getState(), isAppStateUnreadable: false });
    } catch (error) {
      logFailure(error);
      setState({ isAppStateUnreadable: true });
    }
  }

  return {
    userLooks: [],
    appState: DEFAULT_APP_STATE,
    areLooksUnreadable: false,
    isAppStateUnreadable: false,

    loadStorage: async () => {
      await runExclusively(() => Promise.all([loadUserLooks(), loadAppState()]));
    },

    reloadUserLooks: async () => {
      const { looks, isCorrupt } = await lookStore.list();
      const userLooks = orderBy(looks, ["createdAt"], ["desc"]);
      setState({ userLooks, areLooksUnreadable: isCorrupt });
    },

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
