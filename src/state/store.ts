import pLimit, { type LimitFunction } from "p-limit";
import { createStore, type Mutate, type StoreApi } from "zustand";
import { subscribeWithSelector } from "zustand/middleware";

import { createActiveLookSlice, type ActiveLookSlice } from "./activeLookSlice";
import { createCalibrationSlice, type CalibrationSlice } from "./calibrationSlice";
import { createDisplaySlice, type DisplaySlice } from "./displaySlice";
import { createDraftSlice, type DraftSlice } from "./draftSlice";
import { createNoticeSlice, type NoticeSlice } from "./noticeSlice";
import { createOverlaySlice, type OverlaySlice } from "./overlaySlice";
import type { Services } from "./services";
import { createStorageSlice, type StorageSlice } from "./storageSlice";
import { createUserLooksSlice, type UserLooksSlice } from "./userLooksSlice";

export type RootState = ActiveLookSlice &
  CalibrationSlice &
  DisplaySlice &
  DraftSlice &
  NoticeSlice &
  OverlaySlice &
  StorageSlice &
  UserLooksSlice;

export type RootStore = Mutate<StoreApi<RootState>, [["zustand/subscribeWithSelector", never]]>;

export type SliceContext = Services & {
  getState: () => RootState;
  setState: (patch: Partial<RootState>) => void;
  /** Serializes the actions that read state, write storage and then update state. */
  runExclusively: LimitFunction;
};

export function createRootStore(services: Services): RootStore {
  return createStore<RootState>()(
    subscribeWithSelector((setState, getState) => {
      const context: SliceContext = { ...services, getState, setState, runExclusively: pLimit(1) };
      return {
        ...createActiveLookSlice(context),
        ...createCalibrationSlice(context),
        ...createDisplaySlice(context),
        ...createDraftSlice(context),
        ...createNoticeSlice(context),
        ...createOverlaySlice(context),
        ...createStorageSlice(context),
        ...createUserLooksSlice(context),
      };
    }),
  );
}
