import { screen } from "@testing-library/react-native";

import { selectVisibleLook } from "../../../dev/FakeOverlay";
import { ALL_PERMISSIONS, RUNNING_DEVICE } from "../../../test/createTestStore";
import { performAction, pressButton, pressControl, renderApp } from "../../../test/renderApp";

const NOTIFICATIONS_DENIED = {
  permissions: { ...ALL_PERMISSIONS, notifications: false },
  grantsNotificationPrompt: false,
};

function toggleLight() {
  return pressControl("switch", "Light everywhere");
}

function expectToggle(checked: boolean, statusText: string) {
  expect(screen.getByRole("switch", { checked })).toHaveTextContent(
    `Light everywhere${statusText}`,
  );
}

function queryPreview() {
  return screen.queryByTestId("edge-preview", { includeHiddenElements: true });
}

test("turning the light on without the permission opens its settings page", async () => {
  const { overlay } = await renderApp();

  await toggleLight();

  expect(overlay.device.getState().openSettingsPage).toBe("drawOverApps");
});

test("granting the permission and returning runs the active look", async () => {
  const { overlay } = await renderApp();
  await toggleLight();

  await performAction(() => overlay.setPermission("drawOverApps", true));
  await performAction(() => overlay.closeSettingsPage());

  expectToggle(true, "Running");
  expect(selectVisibleLook(overlay.device.getState())?.name).toBe("Comet tail");
});

test("returning without the permission shows Needs permission and the restricted settings hint", async () => {
  const { overlay } = await renderApp();
  await toggleLight();

  await performAction(() => overlay.closeSettingsPage());

  expectToggle(true, "Needs permission");
  expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
});

test("under Needs permission only the button opens the settings", async () => {
  const { overlay } = await renderApp({ device: { overlayEnabled: true } });
  expect(overlay.device.getState().openSettingsPage).toBeNull();

  await pressButton("Open settings");

  expect(overlay.device.getState().openSettingsPage).toBe("drawOverApps");
});

test("the toggle can be switched off under Needs permission", async () => {
  await renderApp({ device: { overlayEnabled: true } });

  await toggleLight();

  expectToggle(false, "Off");
});

test("Turn off in the notification switches the toggle off", async () => {
  const { overlay } = await renderApp({ device: RUNNING_DEVICE });

  await performAction(() => overlay.turnOffFromNotification());

  expectToggle(false, "Off");
});

test("a stored running status is not trusted", async () => {
  await renderApp({ appState: { overlayEnabled: true, overlayStatus: "running" } });

  expectToggle(false, "Off");
});

test("pausedScreenOff reads Running", async () => {
  await renderApp({ device: { ...RUNNING_DEVICE, isScreenOn: false } });

  expectToggle(true, "Running");
});

test("the preview is hidden exactly while the overlay runs", async () => {
  await renderApp({ device: RUNNING_DEVICE });
  expect(queryPreview()).toBeNull();

  await toggleLight();

  expect(queryPreview()).not.toBeNull();
});

test("an effect chip reaches the running overlay", async () => {
  const { overlay } = await renderApp({ device: RUNNING_DEVICE });

  await pressControl("radio", "Pulse");

  expect(overlay.device.getState().storedLook?.effect).toBe("pulse");
});

test("a refused start reads Off and says that the light couldn't start", async () => {
  await renderApp({ device: { permissions: ALL_PERMISSIONS, refusesServiceStart: true } });

  await toggleLight();

  expectToggle(false, "Off");
  expect(screen.getByText("The light couldn't start.")).toBeOnTheScreen();
});

test("Try again starts the light after a refusal", async () => {
  await renderApp({ device: { permissions: ALL_PERMISSIONS, hasStartFailed: true } });

  await pressButton("Try again");

  expectToggle(true, "Running");
});

test("denied notifications warn that there is no off switch", async () => {
  await renderApp({ device: NOTIFICATIONS_DENIED });

  await toggleLight();

  expect(screen.getByText("No off switch in notifications")).toBeOnTheScreen();
});

test("the notification prompt appears at the first start only, also across restarts", async () => {
  const { lookStore, overlay } = await renderApp({ device: NOTIFICATIONS_DENIED });
  await toggleLight();
  expect(overlay.calls).toContainEqual({ method: "requestNotificationPermission" });
  screen.unmount();

  const restarted = await renderApp({ lookStore, device: NOTIFICATIONS_DENIED });
  await toggleLight();

  expect(restarted.overlay.calls).not.toContainEqual({ method: "requestNotificationPermission" });
});
