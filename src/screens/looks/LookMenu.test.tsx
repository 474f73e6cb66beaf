import { fireEvent, screen } from "@testing-library/react-native";

import { allowFailureLog } from "../../../test/failureLog";
import { createLook } from "../../../test/looks";
import {
  doubleTapButton,
  performAction,
  pressButton,
  pressHardwareBack,
  renderApp,
  submitName,
} from "../../../test/renderApp";

const night = createLook({ name: "Night" });

async function openMenu(lookName: string) {
  const app = await renderApp({
    path: "/looks",
    userLooks: [night],
    appState: { activeLookId: night.id },
  });
  await performAction(() => fireEvent(screen.getByRole("radio", { name: lookName }), "longPress"));
  return app;
}

function queryRow(name: string) {
  return screen.queryByLabelText(`More options for ${name}`, { includeHiddenElements: true });
}

test.each([
  ["Night", ["Rename", "Duplicate", "Delete"]],
  ["Ember", ["Duplicate"]],
])("a long press on %s offers %j", async (lookName, expectedActions) => {
  await openMenu(lookName);

  const actions = ["Rename", "Duplicate", "Delete"].filter((name) =>
    screen.queryByRole("button", { name }),
  );

  expect(actions).toEqual(expectedActions);
});

test("a screen reader cannot reach the list behind a sheet", async () => {
  await renderApp({ path: "/looks" });

  await pressButton("More options for Ember");

  expect(screen.queryAllByRole("radio")).toEqual([]);
});

test("Back closes the sheet and not the screen", async () => {
  const { getPathname } = await openMenu("Night");

  await pressHardwareBack();

  expect(screen.queryByText("Rename")).toBeNull();
  expect(getPathname()).toBe("/looks");
});

test("Rename changes the row's name", async () => {
  await openMenu("Night");

  await pressButton("Rename");
  await submitName("Dawn");

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Dawn");
});

test("a double tap on Duplicate adds one copy at the top", async () => {
  await openMenu("Ember");

  await doubleTapButton("Duplicate");

  const [firstRow, secondRow] = screen.getAllByRole("radio");
  expect(firstRow).toHaveAccessibleName("Ember (2)");
  expect(secondRow).toHaveAccessibleName("Night");
});

test("deleting the active look removes it and activates Comet tail", async () => {
  await openMenu("Night");
  await pressButton("Delete");

  await pressButton("Delete");

  expect(queryRow("Night")).toBeNull();
  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Comet tail");
});

test("Cancel in the delete confirmation keeps the look", async () => {
  const { lookStore } = await openMenu("Night");
  await pressButton("Delete");

  await pressButton("Cancel");

  expect(lookStore.looks).toEqual([night]);
});

test("the delete confirmation says that applied edits are lost", async () => {
  const { actions } = await openMenu("Night");
  await performAction(() => actions.applyEdits({ speed: 9 }));

  await pressButton("Delete");

  expect(screen.getByText(/Your unsaved changes to it go too/)).toBeOnTheScreen();
});

describe("with failing writes", () => {
  beforeEach(async () => {
    allowFailureLog();
    const { lookStore } = await openMenu("Night");
    lookStore.setFailingMethods("save", "remove");
  });

  test("a rename is reported and the row keeps its name", async () => {
    await pressButton("Rename");
    await submitName("Dawn");

    expect(screen.getByText("Couldn't save look")).toBeOnTheScreen();
    expect(queryRow("Night")).not.toBeNull();
  });

  test("a duplicate is reported and adds no row", async () => {
    await pressButton("Duplicate");

    expect(screen.getByText("Couldn't save look")).toBeOnTheScreen();
    expect(queryRow("Night (2)")).toBeNull();
  });

  test("a delete is reported and the row stays", async () => {
    await pressButton("Delete");
    await pressButton("Delete");

    expect(screen.getByText("Couldn't delete look")).toBeOnTheScreen();
    expect(queryRow("Night")).not.toBeNull();
  });
});
