import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { LanguageProvider } from "./i18n/LanguageProvider";
import { RootStoreContext } from "./state/hooks";
import type { RootStore } from "./state/store";

/** Renders `children` once `store` has launched, so the first frame shows the user's own look. */
export function AppProviders({
  store,
  children,
}: PropsWithChildren<{ store: RootStore }>): ReactNode {
  const hasLaunched = useStore(store, (state) => state.displayedLook !== null);
  return (
    <GestureHandlerRootView>
      <RootStoreContext value={store}>
        <LanguageProvider>{hasLaunched && children}</LanguageProvider>
      </RootStoreContext>
    </GestureHandlerRootView>
  );
}
