import type { DisplayInfo } from "../geometry/displayCalibration";
import type { Look } from "../look/look";

export type OverlayStatus = "off" | "running" | "needsPermission" | "pausedScreenOff";

export type StatusReport = {
  status: OverlayStatus;
  /** The user's intent. It stays true under `needsPermission`. */
  overlayEnabled: boolean;
  /** True after Android refused the service or its window, until the next start or stop. */
  hasStartFailed: boolean;
};

/** True means granted. */
export type PermissionStates = {
  drawOverApps: boolean;
  notifications: boolean;
  runAtStartup: boolean;
};

export type EdgeOverlayEvents = {
  statusChanged: (report: StatusReport) => void;
  turnedOffFromNotification: () => void;
  displayChanged: (displayInfo: DisplayInfo) => void;
};

export type Subscription = { remove(): void };

/** The system-wide light. The native side owns its status and persists the last look. */
export interface EdgeOverlay {
  /** Stores `look` and the intent. Without the permission the status becomes `needsPermission`. */
  start(look: Look): Promise<void>;
  /** Replaces the stored look. A draft from `previewDraft` stays on screen. */
  update(look: Look): Promise<void>;
  stop(): Promise<void>;
  /** Shows `look` without persisting it. Null, or leaving the app, restores the stored look. */
  previewDraft(look: Look | null): Promise<void>;
  canDraw(): Promise<boolean>;
  getStatus(): Promise<StatusReport>;
  getDisplayInfo(): Promise<DisplayInfo>;
  getPermissions(): Promise<PermissionStates>;
  /** Resolves when the system dialog, if any, has closed. */
  requestNotificationPermission(): Promise<void>;
  /** Each of the three rejects when the device has no such settings page. */
  openOverlaySettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openAppSettings(): Promise<void>;
  addListener<EventName extends keyof EdgeOverlayEvents>(
    eventName: EventName,
    listener: EdgeOverlayEvents[EventName],
  ): Subscription;
}
