import storedAppState from "../../test/fixtures/storage/appstate.v1.json";
import storedLooks from "../../test/fixtures/storage/looks.v1.json";
import { mockAsyncStorage } from "../../test/mockAsyncStorage";
import { BUILT_IN_LOOKS } from "../look/builtInLooks";
import builtInLookIds from "../../test/fixtures/storage/builtInLookIds.json";
import { AsyncStorageLookStore } from "./AsyncStorageLookStore";

// The fixtures are data that users have stored. A format change adds a fixture and edits none.

test("the looks.v1 fixture opens whole", async () => {
  mockAsyncStorage({ "looks.v1": JSON.stringify(storedLooks) });

  const { looks } = await new AsyncStorageLookStore().list();

  expect(looks).toMatchObject(storedLooks);
});

test("the appstate.v1 fixture opens whole", async () => {
  mockAsyncStorage({ "appstate.v1": JSON.stringify(storedAppState) });

  expect(await new AsyncStorageLookStore().getState()).toMatchObject(storedAppState);
});

test("an appstate.v1 record without calibration opens with no corrections", async () => {
  const { calibration, ...record } = storedAppState;
  mockAsyncStorage({ "appstate.v1": JSON.stringify(record) });

  expect(await new AsyncStorageLookStore().getState()).toEqual({ ...record, calibration: {} });
});

test("each built-in look keeps the id that appstate.v1 refers to", () => {
  const idsByName = Object.fromEntries(BUILT_IN_LOOKS.map(({ name, id }) => [name, id]));

  expect(idsByName).toMatchObject(builtInLookIds);
});
