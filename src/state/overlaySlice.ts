import type { PermissionStates, StatusReport } from "../overlay/EdgeOverlay";
import { SettingsUnavailableError } from "./errors";
import { selectActiveLook } from "./selectors";
import type { SliceContext } from "./store";

export type Permission = keyof PermissionStates;

export type OverlaySlice = {
  statusReport: StatusReport;
  permissions: PermissionStates;
  refreshPermissions: () => Promise<void>;
  refreshOverlay: () => Promise<void>;
  /** Opens the system settings if the permission to draw over apps is missing. */
  enableOverlay: () => Promise<void>;
  disableOverlay: () => Promise<void>;
  /** Rejects with `SettingsUnavailableError` if the device has no such page. */
  openPermissionSettings: (permission: Permission) => Promise<void>;
  requestNotificationPermissionOnce: () => Promise<void>;
};

const SETTINGS_METHODS = {
  drawOverApps: "openOverlaySettings",
  notifications: "openNotificationSettings",
  runAtStartup: "openAppSettings",
} as const;

export function createOverlaySlice({ overlay, getState, setState }: SliceContext): OverlaySlice {
  return {
    statusReport: { status: "off", overlayEnabled: false, hasStartFailed: false },
    permissions: { drawOverApps: false, notifications: false, runAtStartup: false },

    refreshPermissions: async () => setState({ permissions: await overlay.getPermissions() }),

    refreshOverlay: async () => {
      await getState().refreshPermissions();
      // The report is applied on arrival, so it cannot overwrite a later `statusChanged` event.
      setState({ statusReport: await overlay.getStatus() });
    },

    enableOverlay: async () => {
      await overlay.start(selectActiveLook(getState()));
      if (!(await overlay.canDraw())) await getState().openPermissionSettings("drawOverApps");
    },

    disableOverlay: () => overlay.stop(),

    openPermissionSettings: async (permission) => {
      try {
        await overlay[SETTINGS_METHODS[permission]]();
      } catch (error) {
        throw new SettingsUnavailableError(permission, error);
      }
    },

    requestNotificationPermissionOnce: async () => {
      const { appState, cacheAppState, refreshPermissions } = getState();
      if (appState.notificationPromptShown) return;
      cacheAppState({ notificationPromptShown: true });
      await overlay.requestNotificationPermission();
      await refreshPermissions();
    },
  };
}
