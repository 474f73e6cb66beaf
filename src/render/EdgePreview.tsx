import { useMemo, useState, type ReactElement } from "react";
import { useWindowDimensions, View, type LayoutChangeEvent, type ViewStyle } from "react-native";

import { getDisplaySize, type DisplayInfo } from "../geometry/displayCalibration";
import type { Size } from "../geometry/types";
import type { LookSettings } from "../look/look";
import { compileTimeline } from "../timeline/compileTimeline";
import { createScene } from "./createScene";
import { useTimelinePhase } from "./useTimelinePhase";
import { SceneView } from "./SceneView";

type Props = { look: LookSettings; displayInfo: DisplayInfo; isPaused: boolean };

const CONTAINER_STYLE: ViewStyle = {
  position: "absolute",
  inset: 0,
  overflow: "hidden",
  pointerEvents: "none",
  // React Native swaps `left` and `right` in a right-to-left layout.
  direction: "ltr",
};

/** Layout rounds sizes, so a preview that fills the display can differ from it by this much. */
const SIZE_TOLERANCE = 1;

function isDisplaySize(size: Size, displayInfo: DisplayInfo): boolean {
  const { width, height } = getDisplaySize(displayInfo);
  return Math.max(Math.abs(size.width - width), Math.abs(size.height - height)) <= SIZE_TOLERANCE;
}

/** Plays `look` along the edges of its parent view. */
export function EdgePreview({ look, displayInfo, isPaused }: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  // Tiles snap to the grid that layout rounds to, which is the window's.
  const { scale: density } = useWindowDimensions();
  const { rotation } = displayInfo;

  // The hole's coordinates refer to the display, so they do not apply in a smaller window.
  const holeRingOn = look.holeRingOn && size !== null && isDisplaySize(size, displayInfo);
  const timeline = useMemo(() => compileTimeline({ ...look, holeRingOn }), [look, holeRingOn]);
  const phase = useTimelinePhase(timeline, isPaused);

  // Animated values follow a render one frame late. Those of another effect would not fit the new
  // tiles, so the key mounts them anew.
  const sceneView = useMemo(() => {
    if (size === null) return null;
    const scene = createScene(timeline, { size, rotation, density });
    return <SceneView key={look.effect} scene={scene} phase={phase} />;
  }, [timeline, size, rotation, density, look.effect, phase]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setSize(width > 0 && height > 0 ? { width, height } : null);
  }

  return (
    <View testID="edge-preview" aria-hidden style={CONTAINER_STYLE} onLayout={handleLayout}>
      {sceneView}
    </View>
  );
}
