import type { DisplayInfo } from "../src/geometry/displayCalibration";
import { rotatePoint, rotateSize } from "../src/geometry/rotation";
import type { Point, Rotation, Size } from "../src/geometry/types";
import type { WindowMetrics } from "../src/ui/theme";

export const PHONE_SIZE: Size = { width: 412, height: 915 };
export const CORNER_RADIUS = 40;
export const CAMERA_RADIUS = 11;

const CAMERA_INSET = 28;
const CUTOUT_INSET = 48;
const SYSTEM_BAR_INSET = 24;

function getRotation({ width, height }: Size): Rotation {
  return width > height ? 1 : 0;
}

export function getCameraCenter(size: Size): Point {
  const rotation = getRotation(size);
  const naturalSize = rotateSize(size, rotation);
  return rotatePoint({ x: naturalSize.width / 2, y: CAMERA_INSET }, naturalSize, rotation);
}

export function createDisplayInfo(size: Size, density: number): DisplayInfo {
  const radiusPx = CORNER_RADIUS * density;
  const { x, y } = getCameraCenter(size);
  return {
    widthPx: size.width * density,
    heightPx: size.height * density,
    density,
    rotation: getRotation(size),
    cornerRadiiPx: {
      topLeft: radiusPx,
      topRight: radiusPx,
      bottomRight: radiusPx,
      bottomLeft: radiusPx,
    },
    cutoutBoundsPx: {
      left: (x - CAMERA_RADIUS) * density,
      top: (y - CAMERA_RADIUS) * density,
      right: (x + CAMERA_RADIUS) * density,
      bottom: (y + CAMERA_RADIUS) * density,
    },
  };
}

export function createWindowMetrics(size: Size, fontScale: number): WindowMetrics {
  const insets =
    getRotation(size) === 0
      ? { top: CUTOUT_INSET, right: 0, bottom: SYSTEM_BAR_INSET, left: 0 }
      : { top: SYSTEM_BAR_INSET, right: 0, bottom: SYSTEM_BAR_INSET, left: CUTOUT_INSET };
  return { ...size, insets, fontScale };
}
