import { createDisplayInfo } from "../../dev/simulatedDisplay";
import { createTestStore, PHONE_DISPLAY } from "../../test/createTestStore";
import { selectActiveLook } from "./selectors";

jest.useFakeTimers();
jest.mock("expo-device", () => {
  const { DeviceType } = jest.requireActual("expo-device");
  return { DeviceType, deviceType: DeviceType.PHONE };
});

afterEach(() => jest.restoreAllMocks());

test("a built-in look takes its corners and hole from the display", async () => {
  const { store } = await createTestStore();

  expect(selectActiveLook(store.getState())).toMatchObject({
    cornerTop: 40,
    cornerBottom: 40,
    holeX: 206,
    holeY: 28,
    holeRadius: 11,
  });
});

test("a display without a cutout gives a hole of radius 0 at the top center", async () => {
  const { store } = await createTestStore({
    displayInfo: { ...PHONE_DISPLAY, cutoutBoundsPx: null },
  });

  expect(selectActiveLook(store.getState())).toMatchObject({
    holeX: 206,
    holeY: 24,
    holeRadius: 0,
  });
});

test("a reported corner radius is clamped to the limit of a look", async () => {
  const cornerRadiiPx = { topLeft: 400, topRight: 400, bottomRight: 400, bottomLeft: 400 };

  const { store } = await createTestStore({ displayInfo: { ...PHONE_DISPLAY, cornerRadiiPx } });

  expect(selectActiveLook(store.getState()).cornerTop).toBe(80);
});

test("a rotation does not change the active look", async () => {
  const { store, overlay } = await createTestStore();
  const expectedLook = selectActiveLook(store.getState());

  overlay.setDisplayInfo(createDisplayInfo({ width: 915, height: 412 }, 2.625));

  expect(selectActiveLook(store.getState())).toEqual(expectedLook);
});

test("the display is read again on return to the foreground", async () => {
  const { store, overlay, lifecycle } = await createTestStore();
  lifecycle.setForeground(false);
  jest
    .spyOn(overlay, "getDisplayInfo")
    .mockResolvedValue({ ...PHONE_DISPLAY, cornerRadiiPx: null });

  lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectActiveLook(store.getState()).cornerTop).toBe(32);
});

test("a tablet without reported corners gets the tablet radius", async () => {
  const device = jest.requireMock("expo-device");
  jest.replaceProperty(device, "deviceType", device.DeviceType.TABLET);

  const { store } = await createTestStore({
    displayInfo: { ...PHONE_DISPLAY, cornerRadiiPx: null },
  });

  expect(selectActiveLook(store.getState()).cornerTop).toBe(16);
});
