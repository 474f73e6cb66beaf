import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { Permission } from "../src/state/overlaySlice";
import { Card, Divider } from "../src/ui/layout";
import { RowButton } from "../src/ui/RowButton";
import { SectionHeader } from "../src/ui/SectionHeader";
import { SwitchRow } from "../src/ui/SwitchRow";
import { lifecycle, overlay } from "./fakeServices";

/** A permission can only be revoked outside the app, so the app leaves the foreground meanwhile. */
function revokePermission(permission: Permission): void {
  lifecycle.setForeground(false);
  overlay.setPermission(permission, false);
  lifecycle.setForeground(true);
}

/** Triggers what happens outside the app on a phone. */
export function DeviceControls(): ReactNode {
  const { device } = overlay;
  const { permissions, isServiceRunning, isScreenOn, refusesServiceStart, hasSettingsPages } =
    useStore(device);
  return (
    <Card>
      <SectionHeader title="Simulated phone" />
      <RowButton
        icon="notifications"
        label="Notification: Turn off"
        disabled={!isServiceRunning || !permissions.notifications}
        onPress={() => overlay.turnOffFromNotification()}
      />
      <RowButton
        icon="layers_clear"
        label="Revoke draw over apps"
        disabled={!permissions.drawOverApps}
        onPress={() => revokePermission("drawOverApps")}
      />
      <RowButton
        icon="notifications_off"
        label="Revoke notifications"
        disabled={!permissions.notifications}
        onPress={() => revokePermission("notifications")}
      />
      <Divider />
      <SwitchRow
        label="Screen off"
        isOn={!isScreenOn}
        onChange={(isOn) => device.setState({ isScreenOn: !isOn })}
      />
      <SwitchRow
        label="Refuse the service"
        isOn={refusesServiceStart}
        onChange={(isOn) => device.setState({ refusesServiceStart: isOn })}
      />
      <SwitchRow
        label="No settings pages"
        isOn={!hasSettingsPages}
        onChange={(isOn) => device.setState({ hasSettingsPages: !isOn })}
      />
    </Card>
  );
}
