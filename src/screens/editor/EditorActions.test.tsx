import { screen } from "@testing-library/react-native";
import { delay, range } from "es-toolkit";
import { Keyboard } from "react-native";

import { allowFailureLog } from "../../../test/failureLog";
import { createLook } from "../../../test/looks";
import {
  advanceTime,
  doubleTapButton,
  pressButton,
  pressControl,
  pressHardwareBack,
  renderApp,
  renderEditor,
  submitName,
  typeText,
} from "../../../test/renderApp";
import { pickSettings } from "../../look/settings";

const night = createLook({ name: "Night" });
const SLOW_WRITE_MS = 5000;

async function openNamePrompt(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ path: "/editor", ...options });
  await pressControl("radio", "Flow");
  await pressButton("Save as new");
  return app;
}

test("a ready-made look has no Save", async () => {
  await renderApp({ path: "/editor" });

  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test("a new look cannot overwrite the active user look", async () => {
  await renderApp({
    path: "/editor?look=new",
    userLooks: [night],
    appState: { activeLookId: night.id },
  });

  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test.each([
  ["Apply", "Changes applied", "comet"],
  ["Save", "Saved “Night”", "flow"],
])(
  "%s activates the draft, closes the Editor and confirms",
  async (buttonName, message, expectedStoredEffect) => {
    const { getDisplayedLook, getPathname, lookStore } = await renderEditor(night);
    await pressControl("radio", "Flow");

    await pressButton(buttonName);

    expect(getPathname()).toBe("/");
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getDisplayedLook()?.effect).toBe("flow");
    expect(lookStore.looks).toMatchObject([{ id: night.id, effect: expectedStoredEffect }]);
  },
);

test("a look saved as new is under Mine with the same settings after a restart", async () => {
  const original = createLook({
    name: "Original",
    effect: "bolt",
    thickness: 7.5,
    holeRingOn: true,
  });
  const { lookStore } = await renderEditor(original);
  await pressButton("Save as new");
  await submitName("Night");
  screen.unmount();

  const { getDisplayedLook } = await renderApp({ path: "/looks", lookStore });

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Night");
  expect(getDisplayedLook()).toMatchObject(pickSettings(original));
});

test("a double tap on Save stores one look", async () => {
  const { lookStore } = await openNamePrompt();
  await typeText("Name", "Night");

  await doubleTapButton("Save");

  expect(lookStore.looks).toHaveLength(1);
});

test.each([
  ["   ", "Give your look a name."],
  ["🌊".repeat(31), "Use 30 characters or fewer."],
])("the name %j is rejected inline and kept in the field", async (name, message) => {
  await openNamePrompt();

  await submitName(name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue(name);
});

test("a failed save keeps the draft and the typed name for a retry", async () => {
  allowFailureLog();
  const { lookStore } = await openNamePrompt();
  lookStore.setFailingMethods("save");
  await submitName("Night");
  expect(screen.getByText("Couldn't save look")).toBeOnTheScreen();
  lookStore.setFailingMethods();

  await pressButton("Save");

  expect(lookStore.looks).toMatchObject([{ name: "Night", effect: "flow" }]);
});

test("a look that is stored but cannot be activated is reported as saved", async () => {
  allowFailureLog();
  const { lookStore } = await openNamePrompt();
  lookStore.setFailingMethods("setState");

  await submitName("Night");

  expect(screen.getByText("Saved “Night”, but couldn't apply it")).toBeOnTheScreen();
});

test("look 1,001 gets a message that names the limit", async () => {
  allowFailureLog();
  await openNamePrompt({
    userLooks: range(1000).map((index) => createLook({ name: `Look ${index}` })),
  });

  await submitName("One more");

  expect(
    screen.getByText("You have 1,000 saved looks. Delete one to make room."),
  ).toBeOnTheScreen();
});

test("a save that completes after Back does not close the next screen", async () => {
  const { lookStore, getPathname } = await renderEditor(night);
  jest.spyOn(lookStore, "save").mockImplementation(() => delay(SLOW_WRITE_MS));
  await pressButton("Save");
  await pressHardwareBack();
  await pressButton("Looks");

  await advanceTime(SLOW_WRITE_MS);

  expect(getPathname()).toBe("/looks");
});

test("a save that fails after its sheet has closed is still reported", async () => {
  allowFailureLog();
  const { lookStore } = await openNamePrompt();
  jest.spyOn(lookStore, "save").mockImplementation(async () => {
    await delay(SLOW_WRITE_MS);
    throw new Error("Injected failure of LookStore.save");
  });
  await submitName("Night");
  await pressHardwareBack();

  await advanceTime(SLOW_WRITE_MS);

  expect(screen.getByText("Couldn't save look")).toBeOnTheScreen();
});

test("a tap beside the name prompt keeps the typed name while the keyboard is open", async () => {
  await openNamePrompt();
  await typeText("Name", "Night");
  jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);

  await pressButton("Close");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Night");
});
