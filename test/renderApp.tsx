import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { PropsWithChildren } from "react";
import { DeviceEventEmitter } from "react-native";
import { ThemeProvider } from "styled-components/native";

import { createWindowMetrics, PHONE_SIZE } from "../dev/simulatedDisplay";
import { AppProviders } from "../src/AppProviders";
import type { Look } from "../src/look/look";
import { createTheme } from "../src/ui/theme";
import { INPUT_GUARD_MS } from "../src/ui/useInputGuard";
import { createTestStore, type TestStoreOptions } from "./createTestStore";

const FRAME_PAIR_MS = 32;
const theme = createTheme(createWindowMetrics(PHONE_SIZE, 1));

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then waits until the screen or sheet that it leads to accepts input. */
export async function performAction(action: () => unknown) {
  await act(async () => action());
  await advanceTime(FRAME_PAIR_MS);
  await advanceTime(FRAME_PAIR_MS);
  await advanceTime(INPUT_GUARD_MS);
}

/** Renders the app's routes on fakes. */
export async function renderApp({
  path = "/",
  ...options
}: TestStoreOptions & { path?: string } = {}) {
  jest.useFakeTimers();
  const context = await createTestStore(options);
  // `renderRouter` installs a new fake clock, which would drop the timers of the launch.
  await jest.runAllTimersAsync();
  const wrapper = ({ children }: PropsWithChildren) => (
    <ThemeProvider theme={theme}>
      <AppProviders store={context.store}>{children}</AppProviders>
    </ThemeProvider>
  );
  const view = renderRouter("./src/app", { wrapper, initialUrl: path });
  await advanceTime(INPUT_GUARD_MS);
  return {
    ...context,
    getPathname: () => view.getPathname(),
    getDisplayedLook: () => context.store.getState().displayedLook,
  };
}

/** Opens the Editor on the active user look `look`. */
export function renderEditor(look: Look, options: TestStoreOptions = {}) {
  return renderApp({
    path: "/editor",
    userLooks: [look],
    appState: { activeLookId: look.id },
    ...options,
  });
}

export function pressControl(role: "button" | "radio" | "switch", name: string | RegExp) {
  return performAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export function doubleTapButton(name: string) {
  const button = screen.getByRole("button", { name });
  return performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function pressHardwareBack() {
  return performAction(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

export function typeText(label: string, text: string) {
  return performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Performs what TalkBack sends for a swipe on a slider or for a custom action. */
export function performAccessibilityAction(label: string, actionName: string) {
  return performAction(() =>
    fireEvent(screen.getByLabelText(label), "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

export async function submitName(name: string) {
  await typeText("Name", name);
  await pressButton("Save");
}
