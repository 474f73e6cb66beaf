import { clamp } from "es-toolkit/math/clamp";
import { deviceType, DeviceType } from "expo-device";
import { Dimensions } from "react-native";

import { getDisplayCalibration, type DisplayInfo } from "../geometry/displayCalibration";
import { SETTING_RANGES } from "../look/limits";
import { PHONE_CORNER_RADIUS, type AppState } from "../storage/appState";
import type { SliceContext } from "./store";

const TABLET_CORNER_RADIUS = 16;

type DeviceDefaults = Pick<
  AppState,
  "deviceCornerDefault" | "deviceCornerBottomDefault" | "cutoutX" | "cutoutY" | "cutoutR"
>;

export type DisplaySlice = {
  displayInfo: DisplayInfo;
  isForeground: boolean;
  /** Also updates the device defaults in `appState`. */
  setDisplayInfo: (displayInfo: DisplayInfo) => void;
  refreshDisplayInfo: () => Promise<void>;
};

function getInitialDisplayInfo(): DisplayInfo {
  const { width, height, scale } = Dimensions.get("screen");
  return {
    widthPx: width * scale,
    heightPx: height * scale,
    density: scale,
    rotation: 0,
    cornerRadiiPx: null,
    cutoutBoundsPx: null,
  };
}

/** Rounds to 0.1 dp, so that the floating-point error of a rotation does not count as a change. */
function normalizeLength(length: number, maxLength: number = Infinity): number {
  return Math.round(clamp(length, 0, maxLength) * 10) / 10;
}

function getDeviceDefaults(displayInfo: DisplayInfo): DeviceDefaults {
  const fallbackRadius =
    deviceType === DeviceType.TABLET ? TABLET_CORNER_RADIUS : PHONE_CORNER_RADIUS;
  const { cornerTop, cornerBottom, holeX, holeY, holeRadius } = getDisplayCalibration(
    displayInfo,
    fallbackRadius,
  );
  const hasHole = holeRadius > 0;
  return {
    deviceCornerDefault: normalizeLength(cornerTop, SETTING_RANGES.cornerTop.max),
    deviceCornerBottomDefault: normalizeLength(cornerBottom, SETTING_RANGES.cornerBottom.max),
    cutoutX: hasHole ? normalizeLength(holeX) : null,
    cutoutY: hasHole ? normalizeLength(holeY) : null,
    cutoutR: hasHole ? normalizeLength(holeRadius, SETTING_RANGES.holeRadius.max) : null,
  };
}

export function createDisplaySlice({ overlay, getState, setState }: SliceContext): DisplaySlice {
  return {
    displayInfo: getInitialDisplayInfo(),
    isForeground: true,

    setDisplayInfo: (displayInfo) => {
      setState({ displayInfo });
      getState().cacheAppState(getDeviceDefaults(displayInfo));
    },

    refreshDisplayInfo: async () => {
      const displayInfo = await overlay.getDisplayInfo();
      getState().setDisplayInfo(displayInfo);
    },
  };
}
