import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { RootState, RootStore } from "./store";

export const RootStoreContext = createContext<RootStore | null>(null);

/** For event handlers, which read the latest state without subscribing to it. */
export function useRootStore(): RootStore {
  const store = use(RootStoreContext);
  if (store === null) throw new Error("RootStoreContext has no provider above this component");
  return store;
}

/** Re-renders when the result of `selector` changes by shallow comparison. */
export function useRootState<Selection>(selector: (state: RootState) => Selection): Selection {
  return useStore(useRootStore(), useShallow(selector));
}
