import { useEffect, useState } from "react";

/** Android's double-tap timeout. */
export const INPUT_GUARD_MS = 300;

/**
 * Returns the `pointerEvents` of a screen or sheet. It ignores touches while inactive and for a
 * moment after it becomes active, so the second half of a double tap cannot press one of its controls.
 */
export function useInputGuard(isActive: boolean): "auto" | "none" {
  const [acceptsInput, setAcceptsInput] = useState(false);
  useEffect(() => {
    if (!isActive) return undefined;
    const timeout = setTimeout(() => setAcceptsInput(true), INPUT_GUARD_MS);
    return () => {
      clearTimeout(timeout);
      setAcceptsInput(false);
    };
  }, [isActive]);
  return isActive && acceptsInput ? "auto" : "none";
}
