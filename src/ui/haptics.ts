import { noop } from "es-toolkit/function/noop";
import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";

/** These constants exist on every supported API level and need no VIBRATE permission. */
const HAPTIC_CONSTANTS = {
  tick: AndroidHaptics.Clock_Tick,
  selection: AndroidHaptics.Context_Click,
  longPress: AndroidHaptics.Long_Press,
};

export function playHaptic(name: keyof typeof HAPTIC_CONSTANTS): void {
  // A missed vibration changes no result.
  performAndroidHapticsAsync(HAPTIC_CONSTANTS[name]).catch(noop);
}
