import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribeToKeyboard(onChange: () => void): () => void {
  const showSubscription = Keyboard.addListener("keyboardDidShow", onChange);
  const hideSubscription = Keyboard.addListener("keyboardDidHide", onChange);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

/** Returns the keyboard's height above the navigation bar, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.metrics()?.height ?? 0);
}
