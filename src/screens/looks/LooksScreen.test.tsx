import { screen } from "@testing-library/react-native";

import { allowFailureLog } from "../../../test/failureLog";
import { createLook } from "../../../test/looks";
import {
  performAction,
  pressButton,
  pressControl,
  renderApp,
  submitName,
} from "../../../test/renderApp";
import type { LookSettings } from "../../look/look";

const EMPTY_MESSAGE = "No saved looks yet. Tune one in the editor and save it.";

async function renderWithEdits(edits: Partial<LookSettings>) {
  const app = await renderApp({ path: "/looks" });
  await performAction(() => app.actions.applyEdits(edits));
  return app;
}

test("Mine comes before the twelve ready-made looks", async () => {
  await renderApp({ path: "/looks", userLooks: [createLook({ name: "Night" })] });

  const rows = screen.getAllByRole("radio");

  expect(rows).toHaveLength(13);
  expect(rows[0]).toHaveAccessibleName("Night");
});

test.each([EMPTY_MESSAGE, "New look"])("%j opens the Editor on a new look", async (buttonName) => {
  await renderApp({ path: "/looks" });

  await pressButton(buttonName);

  expect(screen.getByRole("heading", { name: "New look" })).toBeOnTheScreen();
});

test("tapping a row applies its look", async () => {
  const { getDisplayedLook } = await renderApp({ path: "/looks" });

  await pressControl("radio", "Ember");

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Ember");
  expect(getDisplayedLook()?.name).toBe("Ember");
});

test("a failed apply is reported and leaves the stored look marked", async () => {
  allowFailureLog();
  const { lookStore } = await renderApp({ path: "/looks" });
  lookStore.setFailingMethods("setState");

  await pressControl("radio", "Ember");

  expect(screen.getByText("Couldn't apply look")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Comet tail");
});

describe("choosing a look while the active look is edited", () => {
  test("drops a changed effect without a prompt", async () => {
    const { getDisplayedLook } = await renderWithEdits({ effect: "twin" });

    await pressControl("radio", "Comet tail");

    expect(getDisplayedLook()?.effect).toBe("comet");
  });

  test("prompts for other edits, even for the source look", async () => {
    await renderWithEdits({ speed: 9 });

    await pressControl("radio", "Comet tail");

    expect(screen.getByText("Keep your changes?")).toBeOnTheScreen();
  });

  test.each([
    ["Cancel", { name: "Comet tail", speed: 9 }],
    ["Discard", { name: "Ember", speed: 2 }],
  ])("%s shows %j", async (buttonName, expectedLook) => {
    const { getDisplayedLook } = await renderWithEdits({ speed: 9 });
    await pressControl("radio", "Ember");

    await pressButton(buttonName);

    expect(getDisplayedLook()).toMatchObject(expectedLook);
  });

  test("Save as new stores the edits before the chosen look applies", async () => {
    const { getDisplayedLook, lookStore } = await renderWithEdits({ speed: 9 });
    await pressControl("radio", "Ember");

    await pressButton("Save as new");
    await submitName("Fast");

    expect(lookStore.looks).toMatchObject([{ name: "Fast", speed: 9 }]);
    expect(getDisplayedLook()?.name).toBe("Ember");
  });
});
