import { screen, within } from "@testing-library/react-native";

import { allowFailureLog } from "../../../test/failureLog";
import { performAction, pressButton, renderApp } from "../../../test/renderApp";

const NO_PERMISSIONS = { drawOverApps: false, notifications: false, runAtStartup: false };

describe.each([
  ["Draw over apps", "drawOverApps"],
  ["Notifications", "notifications"],
  ["Run at startup", "runAtStartup"],
] as const)("%s", (name, permission) => {
  test("opens its settings page", async () => {
    const { overlay } = await renderApp({ path: "/permissions" });

    await pressButton(`Open settings: ${name}`);

    expect(overlay.device.getState().openSettingsPage).toBe(permission);
  });

  test("is refreshed on return from the settings", async () => {
    const { overlay } = await renderApp({
      path: "/permissions",
      device: { permissions: NO_PERMISSIONS },
    });
    const row = within(screen.getByLabelText(name));
    await pressButton(`Open settings: ${name}`);
    overlay.setPermission(permission, true);
    expect(row.getByText("Not granted")).toBeOnTheScreen();

    await performAction(() => overlay.closeSettingsPage());

    expect(row.getByText("Granted")).toBeOnTheScreen();
  });
});

test("a missing settings page tells the user where to look", async () => {
  allowFailureLog();
  await renderApp({ path: "/permissions", device: { hasSettingsPages: false } });

  await pressButton("Open settings: Draw over apps");

  expect(screen.getByRole("alert")).toHaveTextContent(/Look for Rimlight under Apps/);
});

test.each([/80% strength/, /under the status bar/, /lock screen/, /ignore taps/])(
  "states the Android limit %s",
  async (text) => {
    await renderApp({ path: "/permissions" });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test("a grant in split screen is shown without a return to the app", async () => {
  const { overlay } = await renderApp({
    path: "/permissions",
    appState: { notificationPromptShown: true },
    device: { overlayEnabled: true },
  });

  await performAction(() => overlay.setPermission("drawOverApps", true));

  expect(within(screen.getByLabelText("Draw over apps")).getByText("Granted")).toBeOnTheScreen();
});
