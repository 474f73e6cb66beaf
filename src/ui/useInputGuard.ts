import { useEffect, useState } from "react";

/** Android's double-tap timeout. */
export const INPUT_GUARD_MS = 300;

/**
 * Returns whether a screen or sheet accepts touches: from `INPUT_GUARD_MS` after it became active,
 * so that the second half of a double tap cannot press one of its controls.
 */
export function useInputGuard(isActive: boolean): boolean {
  const [acceptsInput, setAcceptsInput] = useState(false);
  useEffect(() => {
    if (!isActive) return undefined;
    const timeout = setTimeout(() => setAcceptsInput(true), INPUT_GUARD_MS);
    return () => {
      clearTimeout(timeout);
      setAcceptsInput(false);
    };
  }, [isActive]);
  return isActive && acceptsInput;
}
