import { useDerivedValue, type DerivedValue } from "react-native-reanimated";

import type { UnlitInterval } from "./scene";
import { getTileHeadDistance } from "./slidingGradient";

/** A derived number notifies only when it changes, so an unlit tile sends nothing to its view. */
export function useTileHeadDistance(
  headDistance: DerivedValue<number>,
  unlitInterval: UnlitInterval,
): DerivedValue<number> {
  return useDerivedValue(() => getTileHeadDistance(headDistance.get(), unlitInterval));
}
