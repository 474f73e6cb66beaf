import { screen } from "@testing-library/react-native";

import { pressButton, pressControl, pressHardwareBack, renderApp } from "../../../test/renderApp";

async function renderDirtyEditor() {
  const app = await renderApp({ path: "/editor" });
  await pressControl("radio", "Flow");
  return app;
}

test.each([
  ["the header's back button", () => pressButton("Back")],
  ["Android's Back", pressHardwareBack],
])("%s prompts when the draft is dirty", async (_description, goBack) => {
  await renderDirtyEditor();

  await goBack();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test.each([
  ["Keep editing", "/editor", "flow"],
  ["Discard", "/", "comet"],
])("%s ends on %s with the %s effect", async (buttonName, expectedPathname, expectedEffect) => {
  const { getPathname, getDisplayedLook } = await renderDirtyEditor();
  await pressHardwareBack();

  await pressButton(buttonName);

  expect(getPathname()).toBe(expectedPathname);
  expect(getDisplayedLook()?.effect).toBe(expectedEffect);
});

test("a change that was undone needs no prompt", async () => {
  const { getPathname } = await renderDirtyEditor();
  await pressControl("radio", "Comet");

  await pressHardwareBack();

  expect(getPathname()).toBe("/");
});

test("the Editor opens with the applied edits, which need no prompt", async () => {
  const { getPathname } = await renderApp();
  await pressControl("radio", "Twin");
  await pressButton("Editor");
  expect(screen.getByRole("radio", { name: "Twin" })).toBeChecked();

  await pressHardwareBack();

  expect(getPathname()).toBe("/");
});
