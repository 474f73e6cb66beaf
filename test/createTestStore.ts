import { FakeAppLifecycle } from "../dev/FakeAppLifecycle";
import { FakeOverlay, type FakeDeviceState } from "../dev/FakeOverlay";
import { createDisplayInfo, PHONE_SIZE } from "../dev/simulatedDisplay";
import type { DisplayInfo } from "../src/geometry/displayCalibration";
import type { Look } from "../src/look/look";
import { launchStore } from "../src/state/launchStore";
import { createRootStore } from "../src/state/store";
import type { AppState } from "../src/storage/appState";
import type { LookStore } from "../src/storage/LookStore";
import { MemoryLookStore } from "./MemoryLookStore";

export type TestStoreOptions = {
  userLooks?: Look[];
  appState?: Partial<AppState>;
  /** The store of an earlier launch, which simulates a restart. It replaces the two options above. */
  lookStore?: MemoryLookStore;
  device?: Partial<FakeDeviceState>;
  displayInfo?: DisplayInfo;
};

/** 412×915 dp with 40 dp corners and an 11 dp hole at (206, 28). */
export const PHONE_DISPLAY = createDisplayInfo(PHONE_SIZE, 2);

export const ALL_PERMISSIONS = { drawOverApps: true, notifications: true, runAtStartup: true };
export const RUNNING_DEVICE = {
  permissions: ALL_PERMISSIONS,
  overlayEnabled: true,
  isServiceRunning: true,
};

export async function launchTestStore(
  lookStore: LookStore,
  { device = {}, displayInfo = PHONE_DISPLAY }: TestStoreOptions = {},
) {
  const lifecycle = new FakeAppLifecycle();
  const overlay = new FakeOverlay(lifecycle, displayInfo);
  overlay.device.setState(device);
  const services = { lookStore, overlay, lifecycle };
  const store = createRootStore(services);
  await launchStore(store, services);
  return { store, actions: store.getState(), overlay, lifecycle };
}

/** Launches a root store on fakes. */
export async function createTestStore(options: TestStoreOptions = {}) {
  const lookStore = options.lookStore ?? new MemoryLookStore(options.userLooks, options.appState);
  return { ...(await launchTestStore(lookStore, options)), lookStore };
}
