import type { ReactNode } from "react";
import styled from "styled-components/native";
import { useStore } from "zustand";

import type { DisplayInfo } from "../src/geometry/displayCalibration";
import { EdgePreview } from "../src/render/EdgePreview";
import { selectVisibleLook } from "./FakeOverlay";
import { overlay } from "./fakeServices";

/** Android limits the opacity of a window that lets touches through. */
const TranslucentWindow = styled.View`
  position: absolute;
  inset: 0;
  opacity: 0.8;
  pointer-events: none;
`;

/** Stands in for the native overlay window while the fake overlay runs. */
export function OverlayWindow({ displayInfo }: { displayInfo: DisplayInfo }): ReactNode {
  const look = useStore(overlay.device, selectVisibleLook);
  if (look === null) return null;
  return (
    <TranslucentWindow testID="overlay-window">
      <EdgePreview look={look} displayInfo={displayInfo} isPaused={false} />
    </TranslucentWindow>
  );
}
