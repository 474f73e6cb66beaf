import { fireEvent, screen } from "@testing-library/react-native";

import { createLook } from "../../../test/looks";
import {
  advanceTime,
  performAccessibilityAction,
  pressButton,
  pressControl,
  renderEditor,
  typeText,
} from "../../../test/renderApp";

const GOLD = "#FFC53D";
const WHITE = "#FFFFFF";
const VIOLET = "#8B5CFF";

async function renderColors(colors: string[]) {
  const { getDisplayedLook } = await renderEditor(createLook({ colors }));
  return { getDisplayedColors: () => getDisplayedLook()?.colors };
}

async function openHeadPicker() {
  const editor = await renderColors([GOLD, WHITE]);
  await pressButton(`Colour 1, ${GOLD}`);
  return editor;
}

test("Add colour is disabled at six colors", async () => {
  await renderColors(Array(6).fill(GOLD));

  expect(screen.getByRole("button", { name: "Add colour" })).toBeDisabled();
});

test("removing the last color is blocked with a reason", async () => {
  const { getDisplayedColors } = await renderColors([GOLD]);

  await pressButton("Remove colour 1");

  expect(getDisplayedColors()).toEqual([GOLD]);
  expect(screen.getByText("A look needs at least one colour.")).toBeOnTheScreen();
});

test("removing one of two equal colors keeps the other", async () => {
  const { getDisplayedColors } = await renderColors([GOLD, WHITE, GOLD]);

  await pressButton("Remove colour 1");

  expect(getDisplayedColors()).toEqual([WHITE, GOLD]);
});

test("a screen reader reorders gold, white, violet to violet, white, gold", async () => {
  const { getDisplayedColors } = await renderColors([GOLD, WHITE, VIOLET]);

  await performAccessibilityAction("Reorder colour 1", "moveDown");
  await performAccessibilityAction("Reorder colour 2", "moveDown");
  await performAccessibilityAction("Reorder colour 2", "moveUp");

  expect(getDisplayedColors()).toEqual([VIOLET, WHITE, GOLD]);
});

test.each([
  ["Done", [GOLD, VIOLET]],
  ["Cancel", [GOLD]],
])("Add colour followed by %s gives %j", async (buttonName, expectedColors) => {
  const { getDisplayedColors } = await renderColors([GOLD]);
  await pressButton("Add colour");
  await pressControl("radio", "Violet");

  await pressButton(buttonName);

  expect(getDisplayedColors()).toEqual(expectedColors);
});

test("the light follows a pasted hex code while the picker is open", async () => {
  const { getDisplayedColors } = await openHeadPicker();

  await typeText("Hex code", " 00ff7f ");

  expect(getDisplayedColors()).toEqual(["#00FF7F", WHITE]);
});

test("an invalid hex code shows an error and keeps the last valid color", async () => {
  const { getDisplayedColors } = await openHeadPicker();

  await typeText("Hex code", "#FFC5G");

  expect(screen.getByRole("alert")).toHaveTextContent(/Use six characters/);
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
  expect(getDisplayedColors()).toEqual([GOLD, WHITE]);
});

test("Cancel in the picker restores the color", async () => {
  const { getDisplayedColors } = await openHeadPicker();
  await pressControl("radio", "Violet");

  await pressButton("Cancel");

  expect(getDisplayedColors()).toEqual([GOLD, WHITE]);
});

test("a double tap on a remove button removes one color", async () => {
  const { getDisplayedColors } = await renderColors([GOLD, WHITE, VIOLET]);

  fireEvent.press(screen.getByRole("button", { name: "Remove colour 1" }));
  await advanceTime(120);
  await pressButton("Remove colour 1");

  expect(getDisplayedColors()).toEqual([WHITE, VIOLET]);
});
