import { BUILT_IN_LOOKS } from "../../look/builtInLooks";
import { selectSourceLook } from "../../state/selectors";
import type { RootState } from "../../state/store";
import type { Direction } from "../../ui/accessibility";

/** The order is that of the Looks screen. This runs on every store change, so it copies no list. */
export function selectLookPosition(state: RootState): { index: number; count: number } {
  const { userLooks } = state;
  const { id, builtIn } = selectSourceLook(state);
  const index = builtIn
    ? userLooks.length + BUILT_IN_LOOKS.findIndex((look) => look.id === id)
    : userLooks.findIndex((look) => look.id === id);
  return { index, count: userLooks.length + BUILT_IN_LOOKS.length };
}

/** Wraps around at both ends. */
export function selectAdjacentLookId(state: RootState, direction: Direction): string {
  const { index, count } = selectLookPosition(state);
  const looks = [...state.userLooks, ...BUILT_IN_LOOKS];
  return looks[(index + direction + count) % count].id;
}
