import { screen } from "@testing-library/react-native";

import { allowFailureLog } from "../../../test/failureLog";
import { createLook, getBuiltInLook } from "../../../test/looks";
import { MemoryLookStore } from "../../../test/MemoryLookStore";
import {
  performAccessibilityAction,
  pressButton,
  pressControl,
  pressHardwareBack,
  renderApp,
  submitName,
} from "../../../test/renderApp";

const HINT = "Swipe for more looks · Hold to preview";
const EDITED_SHORTCUT = "Edited · Save as new";

function expectActiveLook(text: string) {
  expect(screen.getByRole("adjustable", { name: "Active look" })).toHaveAccessibilityValue({
    text,
  });
}

async function renderWithFailedRead() {
  allowFailureLog();
  const night = createLook({ name: "Night" });
  const lookStore = new MemoryLookStore([night], { activeLookId: night.id });
  lookStore.setFailingMethods("list", "getState");
  return renderApp({ lookStore });
}

test("a first launch shows Comet tail", async () => {
  await renderApp();

  expectActiveLook("Comet tail, 2 of 12");
});

test("a first launch asks for no permission", async () => {
  const { overlay } = await renderApp();

  expect(overlay.calls).toEqual([]);
});

test("the gesture hint appears on the first launch only", async () => {
  const { lookStore } = await renderApp();
  expect(screen.getByText(HINT)).toBeOnTheScreen();
  screen.unmount();

  await renderApp({ lookStore });

  expect(screen.queryByText(HINT)).toBeNull();
});

test("an effect chip changes the light and marks the look as edited", async () => {
  const { getDisplayedLook } = await renderApp();

  await pressControl("radio", "Twin");

  expect(getDisplayedLook()?.effect).toBe("twin");
  expect(screen.getByText(EDITED_SHORTCUT)).toBeOnTheScreen();
});

test("returning to the look's own effect clears Edited", async () => {
  await renderApp();
  await pressControl("radio", "Twin");

  await pressControl("radio", "Comet");

  expect(screen.queryByText(EDITED_SHORTCUT)).toBeNull();
});

test("the Edited shortcut saves the edits as the new active look", async () => {
  const { getDisplayedLook } = await renderApp();
  await pressControl("radio", "Twin");

  await pressButton(EDITED_SHORTCUT);
  await submitName("Night");

  expect(getDisplayedLook()).toMatchObject({ name: "Night", effect: "twin", builtIn: false });
});

test("Steady shows the burn-in note", async () => {
  await renderApp();

  await pressControl("radio", "Steady");

  expect(screen.getByText(/can mark an OLED screen/)).toBeOnTheScreen();
});

test("a screen reader steps to the next look", async () => {
  await renderApp();

  await performAccessibilityAction("Active look", "increment");

  expectActiveLook("Ember, 3 of 12");
});

test("stepping back from the first look wraps to the last", async () => {
  await renderApp({ appState: { activeLookId: getBuiltInLook("Voltage").id } });

  await performAccessibilityAction("Active look", "decrement");

  expectActiveLook("Moonlight, 12 of 12");
});

test("the launcher preview replaces the controls until Back", async () => {
  await renderApp();
  await performAccessibilityAction("Active look", "longpress");
  expect(screen.queryByRole("switch")).toBeNull();

  await pressHardwareBack();

  expect(screen.getByRole("switch")).toBeOnTheScreen();
});

test("a failed read starts with the defaults and says so", async () => {
  await renderWithFailedRead();

  expectActiveLook("Comet tail, 2 of 12");
  expect(screen.getByText("Your saved looks couldn't be loaded.")).toBeOnTheScreen();
});

test("Try again restores the user's look after a failed read", async () => {
  const { lookStore } = await renderWithFailedRead();
  lookStore.setFailingMethods();

  await pressButton("Try again");

  expectActiveLook("Night, 1 of 13");
});

test("an unknown route leads Home", async () => {
  const { getPathname } = await renderApp({ path: "/missing" });

  expect(getPathname()).toBe("/");
});
