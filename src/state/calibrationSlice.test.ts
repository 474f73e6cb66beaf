import { createTestStore, PHONE_DISPLAY } from "../../test/createTestStore";
import { createLook, getBuiltInLook, TEST_CALIBRATION } from "../../test/looks";
import { selectActiveLook, selectDeviceCalibration, selectIsEdited } from "./selectors";

jest.useFakeTimers();

test("a calibration of the built-in looks applies to each of them after a restart", async () => {
  const { store, actions, lookStore } = await createTestStore();
  const calibration = {
    ...selectDeviceCalibration(store.getState()),
    cornerTop: 52,
    holeRingOn: true,
  };

  await actions.calibrateBuiltInLooks(calibration);

  const restarted = await createTestStore({ lookStore });
  await restarted.actions.activateLook(getBuiltInLook("Ember").id);
  expect(selectActiveLook(restarted.store.getState())).toMatchObject(calibration);
});

test("a calibration with the device's values follows the display again", async () => {
  const { store, actions, overlay } = await createTestStore({
    appState: { calibration: { cornerTop: 52 } },
  });

  await actions.calibrateBuiltInLooks(selectDeviceCalibration(store.getState()));
  overlay.setDisplayInfo({ ...PHONE_DISPLAY, cornerRadiiPx: null });

  expect(selectActiveLook(store.getState()).cornerTop).toBe(32);
});

test("a calibration of the built-in looks replaces applied corner edits", async () => {
  const { store, actions } = await createTestStore();
  await actions.applyEdits({ cornerTop: 10 });

  await actions.calibrateBuiltInLooks({
    ...selectDeviceCalibration(store.getState()),
    cornerTop: 52,
  });

  expect(selectIsEdited(store.getState())).toBe(false);
});

test("a calibration of the user looks replaces applied corner edits and keeps the others", async () => {
  const night = createLook();
  const { store, actions } = await createTestStore({
    userLooks: [night],
    appState: { activeLookId: night.id },
  });
  await actions.applyEdits({ cornerTop: 60, speed: 9 });

  await actions.calibrateUserLooks({ ...TEST_CALIBRATION, cornerTop: 10 });

  expect(selectActiveLook(store.getState())).toMatchObject({ cornerTop: 10, speed: 9 });
});
