import { useEffect } from "react";
import { AccessibilityInfo, type ViewProps } from "react-native";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export type Direction = 1 | -1;

type AdjustableOptions = {
  label: string;
  valueText: string;
  onAdjust: (direction: Direction) => void;
  longPress?: { label: string; onPerform: () => void };
};

/** Returns the props of a view that TalkBack steps with a swipe up or down. */
export function getAdjustableProps({
  label,
  valueText,
  onAdjust,
  longPress,
}: AdjustableOptions): ViewProps {
  const longPressActions = longPress ? [{ name: "longpress", label: longPress.label }] : [];
  return {
    accessible: true,
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuetext": valueText,
    accessibilityActions: [...ADJUST_ACTIONS, ...longPressActions],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === "increment") onAdjust(1);
      if (actionName === "decrement") onAdjust(-1);
      if (actionName === "longpress") longPress?.onPerform();
    },
  };
}

/** Speaks `message` when it appears. A live region covers only changes to a mounted view. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
