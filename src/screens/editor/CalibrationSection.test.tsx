import { fireEvent, screen } from "@testing-library/react-native";

import { allowFailureLog } from "../../../test/failureLog";
import { createLook } from "../../../test/looks";
import {
  advanceTime,
  performAccessibilityAction,
  performAction,
  pressButton,
  pressControl,
  renderApp,
  renderEditor,
} from "../../../test/renderApp";

const dawn = createLook({ name: "Dawn", cornerTop: 10 });
const calibratedLook = createLook({ cornerTop: 52, holeRingOn: true, holeRadius: 11 });

async function calibrateWithUserLooks() {
  const app = await renderEditor(calibratedLook, { userLooks: [calibratedLook, dawn] });
  await pressButton("Use for all looks");
  return app;
}

test("switching the ring on at radius 0 sets 12 dp", async () => {
  const { getDisplayedLook } = await renderEditor(createLook({ holeRadius: 0 }));

  await pressControl("switch", "Camera ring");

  expect(getDisplayedLook()).toMatchObject({ holeRingOn: true, holeRadius: 12 });
});

test("a stepper moves 0.5 dp", async () => {
  await renderEditor(createLook({ holeRingOn: true, holeY: 28.3 }));

  await pressButton("Increase Y");

  expect(screen.getByText("28.8 dp")).toBeOnTheScreen();
});

test("a held stepper repeats up to the edge of the screen", async () => {
  const { getDisplayedLook } = await renderEditor(createLook({ holeRingOn: true, holeX: 411 }));

  await performAction(() =>
    fireEvent(screen.getByRole("button", { name: "Increase X" }), "longPress"),
  );
  await advanceTime(1000);

  expect(getDisplayedLook()?.holeX).toBe(412);
});

test("Match my screen restores the device's corners and hole", async () => {
  const { getDisplayedLook } = await renderEditor({ ...calibratedLook, holeX: 50, holeRadius: 30 });

  await pressButton("Match my screen");

  expect(getDisplayedLook()).toMatchObject({ cornerTop: 40, holeX: 206, holeRadius: 11 });
});

test("Use for all looks stores the fit for the ready-made looks", async () => {
  const { lookStore } = await calibrateWithUserLooks();

  expect(lookStore.appState.calibration).toEqual({ cornerTop: 52, holeRingOn: true });
});

test.each([
  ["Replace", 52],
  ["Not now", 10],
])("%s leaves another saved look with %i dp corners", async (buttonName, cornerTop) => {
  const { lookStore } = await calibrateWithUserLooks();

  await pressButton(buttonName);

  expect(lookStore.looks).toContainEqual(expect.objectContaining({ name: "Dawn", cornerTop }));
});

test("a failed write of the saved looks is reported in the sheet", async () => {
  allowFailureLog();
  const { lookStore } = await calibrateWithUserLooks();
  lookStore.setFailingMethods("save");

  await pressButton("Replace");

  expect(screen.getByText("Couldn't save the screen fit")).toBeOnTheScreen();
});

test("Match my screen followed by Use for all looks removes the corrections", async () => {
  const { lookStore } = await renderApp({
    path: "/editor",
    appState: { calibration: { cornerTop: 52, holeY: 40 } },
  });

  await pressButton("Match my screen");
  await pressButton("Use for all looks");

  expect(lookStore.appState.calibration).toEqual({});
});

test("a fit that was stored for all looks needs no discard prompt", async () => {
  const { getPathname } = await renderApp({ path: "/editor" });
  await performAccessibilityAction("Top corners", "increment");
  await pressButton("Use for all looks");

  await pressButton("Back");

  expect(getPathname()).toBe("/");
});
