import { BUILT_IN_LOOKS } from "../../look/builtInLooks";
import { selectSourceLook } from "../../state/selectors";
import type { RootState } from "../../state/store";
import type { Direction } from "../../ui/accessibility";

/** Returns the looks in the order of the Looks screen. */
function selectOrderedLooks(state: RootState): { id: string }[] {
  return [...state.userLooks, ...BUILT_IN_LOOKS];
}

export function selectLookPosition(state: RootState): { index: number; count: number } {
  const looks = selectOrderedLooks(state);
  const activeLookId = selectSourceLook(state).id;
  return { index: looks.findIndex(({ id }) => id === activeLookId), count: looks.length };
}

/** Wraps around at both ends. */
export function selectAdjacentLookId(state: RootState, direction: Direction): string {
  const { index, count } = selectLookPosition(state);
  return selectOrderedLooks(state)[(index + direction + count) % count].id;
}
