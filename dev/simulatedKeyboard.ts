import { Keyboard } from "react-native";

import { KEYBOARD_HEIGHT } from "./urlOptions";

const DOM_EVENT_NAMES: Partial<Record<string, string>> = {
  keyboardDidShow: "focusin",
  keyboardDidHide: "focusout",
};

function isKeyboardVisible(): boolean {
  return KEYBOARD_HEIGHT > 0 && document.activeElement instanceof HTMLInputElement;
}

// react-native-web's Keyboard has no metrics and emits no events.
Object.assign(Keyboard, {
  isVisible: isKeyboardVisible,
  metrics: () => (isKeyboardVisible() ? { height: KEYBOARD_HEIGHT } : undefined),
  addListener: (eventName: string, listener: () => void) => {
    const domEventName = DOM_EVENT_NAMES[eventName] ?? eventName;
    document.addEventListener(domEventName, listener);
    return { remove: () => document.removeEventListener(domEventName, listener) };
  },
});

// As on Android, a tap on a button leaves the focus in the field.
document.addEventListener("mousedown", (event) => {
  if (isKeyboardVisible() && !(event.target instanceof HTMLInputElement)) event.preventDefault();
});
