import { noop } from "es-toolkit";
import { router } from "expo-router";
import { AccessibilityInfo, BackHandler, TextInput } from "react-native";

import { FONT_SCALE } from "./urlOptions";

// BottomSheetTextInput calls this on blur, and react-native-web does not have it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A sheet moves the screen reader's focus with this, which a page cannot do.
Object.assign(AccessibilityInfo, { sendAccessibilityEvent: noop });

// The Escape key stands in for Android's Back. The latest handler runs first, as on Android.
type BackListener = () => boolean | null | undefined;
const backListeners = new Set<BackListener>();

Object.assign(BackHandler, {
  addEventListener: (_eventName: string, listener: BackListener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  },
});

window.addEventListener(
  "keydown",
  ({ key }) => {
    if (key !== "Escape") return;
    const isConsumed = Array.from(backListeners)
      .reverse()
      .some((listener) => listener());
    if (!isConsumed && router.canGoBack()) router.back();
  },
  { capture: true },
);

// react-native-web ignores the system font size, so text elements are zoomed instead.
const fontScaleSheet = new CSSStyleSheet();
fontScaleSheet.replaceSync(`[dir="auto"] { zoom: ${FONT_SCALE}; }`);
document.adoptedStyleSheets.push(fontScaleSheet);

// A browser scrolls even a clipping view to reveal a focused field, which would displace the sheets.
document.addEventListener(
  "scroll",
  ({ target }) => {
    if (target instanceof Element && getComputedStyle(target).overflowY === "hidden") {
      target.scrollTop = 0;
      target.scrollLeft = 0;
    }
  },
  { capture: true },
);
