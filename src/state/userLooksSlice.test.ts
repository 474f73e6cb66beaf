import { range } from "es-toolkit";

import { createTestStore } from "../../test/createTestStore";
import { allowFailureLog } from "../../test/failureLog";
import { createLook, getBuiltInLook } from "../../test/looks";
import { MemoryLookStore } from "../../test/MemoryLookStore";
import { LookLimitError } from "./errors";
import { selectActiveLook, selectIsEdited } from "./selectors";

jest.useFakeTimers();

const night = createLook({ name: "Night", effect: "twin" });
const NIGHT_ACTIVE = { userLooks: [night], appState: { activeLookId: night.id } };

test("user looks are ordered by createdAt, newest first", async () => {
  const older = createLook({ name: "Older", createdAt: 1, updatedAt: 9 });
  const newer = createLook({ name: "Newer", createdAt: 2, updatedAt: 2 });

  const { store } = await createTestStore({ userLooks: [older, newer] });

  expect(store.getState().userLooks).toEqual([newer, older]);
});

test("a new look sorts first after the clock was set back", async () => {
  const { actions, lookStore } = await createTestStore({
    userLooks: [{ ...night, createdAt: Date.now() + 1e9 }],
  });

  await actions.createLook("Dawn", night);

  const { store } = await createTestStore({ lookStore });
  expect(store.getState().userLooks[0].name).toBe("Dawn");
});

test("concurrent saves of one name get different suffixes", async () => {
  const { actions } = await createTestStore({ userLooks: [night] });

  const looks = await Promise.all([
    actions.createLook(" night ", night),
    actions.createLook("night", night),
  ]);

  expect(looks.map(({ name }) => name)).toEqual(["night (2)", "night (3)"]);
});

test("a name is unique among stored looks that the launch could not read", async () => {
  allowFailureLog();
  const lookStore = new MemoryLookStore([night]);
  lookStore.setFailingMethods("list");
  const { actions } = await createTestStore({ lookStore });
  lookStore.setFailingMethods();

  expect((await actions.createLook("Night", night)).name).toBe("Night (2)");
});

test("look 1,001 is rejected", async () => {
  const userLooks = range(1000).map((index) => createLook({ name: `Look ${index}` }));
  const { actions } = await createTestStore({ userLooks });

  await expect(actions.createLook("One more", night)).rejects.toThrow(LookLimitError);
});

test("renaming a look to its own name changes nothing", async () => {
  const { actions, lookStore } = await createTestStore({ userLooks: [night] });

  await actions.renameLook(night.id, " Night ");

  expect(lookStore.looks).toEqual([night]);
});

test("a rename can change only the case", async () => {
  const { actions } = await createTestStore({ userLooks: [night] });

  expect((await actions.renameLook(night.id, "NIGHT")).name).toBe("NIGHT");
});

test("a rename to another look's name takes a suffix", async () => {
  const { actions } = await createTestStore({ userLooks: [night, createLook({ name: "Dawn" })] });

  expect((await actions.renameLook(night.id, "dawn")).name).toBe("dawn (2)");
});

test("a duplicate of a built-in look is a user look with a suffix", async () => {
  const { actions } = await createTestStore();
  const { id, colors } = getBuiltInLook("Ember");

  expect(await actions.duplicateLook(id)).toMatchObject({
    name: "Ember (2)",
    builtIn: false,
    colors,
  });
});

test("deleting another look keeps the active look", async () => {
  const dawn = createLook({ name: "Dawn" });
  const { store, actions } = await createTestStore({ ...NIGHT_ACTIVE, userLooks: [night, dawn] });

  await actions.deleteLook(dawn.id);

  expect(selectActiveLook(store.getState())).toEqual(night);
});

test("deleting the source look drops its applied edits", async () => {
  const { actions, lookStore } = await createTestStore(NIGHT_ACTIVE);
  await actions.applyEdits({ speed: 9 });

  await actions.deleteLook(night.id);

  expect(lookStore.appState.appliedDraft).toBeNull();
});

test("the edits of a deleted look do not reach Comet tail if the state write fails", async () => {
  allowFailureLog();
  const { store, actions, lookStore } = await createTestStore(NIGHT_ACTIVE);
  await actions.applyEdits({ speed: 9 });
  lookStore.setFailingMethods("setState");

  await actions.deleteLook(night.id);

  expect(selectIsEdited(store.getState())).toBe(false);
});
