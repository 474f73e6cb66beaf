import { screen } from "@testing-library/react-native";

import { createLook } from "../../../test/looks";
import { performAccessibilityAction, pressControl, renderEditor } from "../../../test/renderApp";

function getSlider(name: string) {
  return screen.getByRole("adjustable", { name });
}

test.each([
  [9, "increment", "10 · 1.2 s a lap"],
  [10, "increment", "10 · 1.2 s a lap"],
  [2, "decrement", "1 · 12 s a lap"],
])("speed %i after one %s reads %j", async (speed, actionName, text) => {
  await renderEditor(createLook({ speed }));

  await performAccessibilityAction("Speed", actionName);

  expect(getSlider("Speed")).toHaveAccessibilityValue({ text });
});

test.each([
  ["Speed", { speed: 4 }],
  ["Thickness", { thickness: 3.5 }],
  ["Tail length", { tailLength: 81 }],
  ["Halo size", { haloSize: 13 }],
  ["Top corners", { cornerTop: 41 }],
  ["Bottom corners", { cornerBottom: 41 }],
])("the light follows a screen reader's step on %s", async (name, expectedSettings) => {
  const { getDisplayedLook } = await renderEditor(createLook());

  await performAccessibilityAction(name, "increment");

  expect(getDisplayedLook()).toMatchObject(expectedSettings);
});

test.each([
  ["Steady", "Speed", "Steady doesn't move"],
  ["Flow", "Tail length", "Flow lights the whole edge"],
])("%s disables %s with the reason", async (effectName, sliderName, text) => {
  await renderEditor(createLook());

  await pressControl("radio", effectName);

  expect(getSlider(sliderName)).toBeDisabled();
  expect(getSlider(sliderName)).toHaveAccessibilityValue({ text });
});

test("switching the halo off removes it from the light and hides its size", async () => {
  const { getDisplayedLook } = await renderEditor(createLook({ haloOn: true }));

  await pressControl("switch", "Soft halo");

  expect(getDisplayedLook()?.haloOn).toBe(false);
  expect(screen.queryByText("Halo size")).toBeNull();
});
