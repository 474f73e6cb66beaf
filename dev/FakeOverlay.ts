import { isEqual } from "es-toolkit";
import { createStore } from "zustand";

import type { DisplayInfo } from "../src/geometry/displayCalibration";
import type {
  EdgeOverlay,
  EdgeOverlayEvents,
  OverlayStatus,
  PermissionStates,
  StatusReport,
  Subscription,
} from "../src/overlay/EdgeOverlay";
import type { Look } from "../src/look/look";
import type { FakeAppLifecycle } from "./FakeAppLifecycle";

export type FakeDeviceState = {
  permissions: PermissionStates;
  isScreenOn: boolean;
  refusesServiceStart: boolean;
  hasSettingsPages: boolean;
  /** The answer that the notification permission dialog gives. */
  grantsNotificationPrompt: boolean;
  /** The permission whose system settings page covers the app. */
  openSettingsPage: keyof PermissionStates | null;
  overlayEnabled: boolean;
  hasStartFailed: boolean;
  isServiceRunning: boolean;
  storedLook: Look | null;
  draftLook: Look | null;
};

const INITIAL_DEVICE_STATE: FakeDeviceState = {
  permissions: { drawOverApps: false, notifications: false, runAtStartup: true },
  isScreenOn: true,
  refusesServiceStart: false,
  hasSettingsPages: true,
  grantsNotificationPrompt: true,
  openSettingsPage: null,
  overlayEnabled: false,
  hasStartFailed: false,
  isServiceRunning: false,
  storedLook: null,
  draftLook: null,
};

function selectStatus(state: FakeDeviceState): OverlayStatus {
  if (state.isServiceRunning) return state.isScreenOn ? "running" : "pausedScreenOff";
  return state.overlayEnabled && !state.permissions.drawOverApps ? "needsPermission" : "off";
}

function selectStatusReport(state: FakeDeviceState): StatusReport {
  const { overlayEnabled, hasStartFailed } = state;
  return { status: selectStatus(state), overlayEnabled, hasStartFailed };
}

/** Returns the look that the overlay window draws, or null if it draws nothing. */
export function selectVisibleLook(state: FakeDeviceState): Look | null {
  return selectStatus(state) === "running" ? (state.draftLook ?? state.storedLook) : null;
}

/** Simulates the native module and the device around it, for the dev entry and the tests. */
export class FakeOverlay implements EdgeOverlay {
  readonly device = createStore(() => INITIAL_DEVICE_STATE);
  readonly calls: { method: keyof EdgeOverlay; look?: Look | null }[] = [];

  private readonly listeners: { [Name in keyof EdgeOverlayEvents]: Set<EdgeOverlayEvents[Name]> } =
    {
      statusChanged: new Set(),
      turnedOffFromNotification: new Set(),
      displayChanged: new Set(),
    };
  private isAppInForeground = true;

  constructor(
    private readonly lifecycle: FakeAppLifecycle,
    private displayInfo: DisplayInfo,
  ) {
    this.device.subscribe((state, previousState) => {
      // The native side ignores permission changes while the light is off.
      const remainsOff = !state.isServiceRunning && !previousState.isServiceRunning;
      if (remainsOff && state.permissions !== previousState.permissions) return;
      const report = selectStatusReport(state);
      if (isEqual(report, selectStatusReport(previousState))) return;
      for (const listener of this.listeners.statusChanged) listener(report);
    });
    lifecycle.addForegroundListener((isForeground) => {
      this.isAppInForeground = isForeground;
      if (isForeground) this.startServiceIfEnabled();
      else this.device.setState({ draftLook: null });
    });
  }

  async start(look: Look): Promise<void> {
    this.calls.push({ method: "start", look });
    this.startServiceIfEnabled({ storedLook: look, overlayEnabled: true, hasStartFailed: false });
  }

  async update(look: Look): Promise<void> {
    this.calls.push({ method: "update", look });
    this.device.setState({ storedLook: look });
  }

  async stop(): Promise<void> {
    this.calls.push({ method: "stop" });
    this.disableOverlay();
  }

  async previewDraft(look: Look | null): Promise<void> {
    this.calls.push({ method: "previewDraft", look });
    if (this.isAppInForeground) this.device.setState({ draftLook: look });
  }

  async canDraw(): Promise<boolean> {
    return this.device.getState().permissions.drawOverApps;
  }

  async getStatus(): Promise<StatusReport> {
    return selectStatusReport(this.device.getState());
  }

  async getDisplayInfo(): Promise<DisplayInfo> {
    return this.displayInfo;
  }

  async getPermissions(): Promise<PermissionStates> {
    return this.device.getState().permissions;
  }

  async requestNotificationPermission(): Promise<void> {
    this.calls.push({ method: "requestNotificationPermission" });
    if (this.device.getState().grantsNotificationPrompt) this.setPermission("notifications", true);
  }

  async openOverlaySettings(): Promise<void> {
    this.calls.push({ method: "openOverlaySettings" });
    this.openSettingsPage("drawOverApps");
  }

  async openNotificationSettings(): Promise<void> {
    this.calls.push({ method: "openNotificationSettings" });
    this.openSettingsPage("notifications");
  }

  async openAppSettings(): Promise<void> {
    this.calls.push({ method: "openAppSettings" });
    this.openSettingsPage("runAtStartup");
  }

  addListener<EventName extends keyof EdgeOverlayEvents>(
    eventName: EventName,
    listener: EdgeOverlayEvents[EventName],
  ): Subscription {
    this.listeners[eventName].add(listener);
    return { remove: () => this.listeners[eventName].delete(listener) };
  }

  // The methods below simulate what the user or Android does outside the app.

  setPermission(permission: keyof PermissionStates, isGranted: boolean): void {
    const state = this.device.getState();
    const permissions = { ...state.permissions, [permission]: isGranted };
    const isServiceRunning = state.isServiceRunning && permissions.drawOverApps;
    if (this.isAppInForeground) this.startServiceIfEnabled({ permissions, isServiceRunning });
    else this.device.setState({ permissions, isServiceRunning });
  }

  closeSettingsPage(): void {
    this.device.setState({ openSettingsPage: null });
    this.lifecycle.setForeground(true);
  }

  turnOffFromNotification(): void {
    this.disableOverlay();
    for (const listener of this.listeners.turnedOffFromNotification) listener();
  }

  setDisplayInfo(displayInfo: DisplayInfo): void {
    this.displayInfo = displayInfo;
    for (const listener of this.listeners.displayChanged) listener(displayInfo);
  }

  private openSettingsPage(permission: keyof PermissionStates): void {
    if (!this.device.getState().hasSettingsPages) {
      throw new Error(`No settings page for permission "${permission}"`);
    }
    this.device.setState({ openSettingsPage: permission });
    this.lifecycle.setForeground(false);
  }

  /** Applies `patch` and the resulting service state as one change, so one event is emitted. */
  private startServiceIfEnabled(patch: Partial<FakeDeviceState> = {}): void {
    const state = { ...this.device.getState(), ...patch };
    if (!state.overlayEnabled || !state.permissions.drawOverApps || state.isServiceRunning) {
      this.device.setState(state);
    } else if (state.refusesServiceStart) {
      this.device.setState({
        ...state,
        overlayEnabled: !this.isAppInForeground,
        hasStartFailed: true,
      });
    } else {
      this.device.setState({ ...state, isServiceRunning: true, hasStartFailed: false });
    }
  }

  private disableOverlay(): void {
    this.device.setState({ overlayEnabled: false, isServiceRunning: false, hasStartFailed: false });
  }
}
