import { createLook, getBuiltInLook } from "../../test/looks";
import { mockAsyncStorage } from "../../test/mockAsyncStorage";
import { DEFAULT_APP_STATE } from "./appState";
import { AsyncStorageLookStore } from "./AsyncStorageLookStore";

const night = createLook({ name: "Night" });
const dawn = createLook({ name: "Dawn" });
const invalidRecord = { ...createLook({ name: "Invalid" }), speed: 99 };
const lookStore = new AsyncStorageLookStore();

describe("looks", () => {
  test("a new installation has no looks", async () => {
    mockAsyncStorage();

    expect(await lookStore.list()).toEqual({ looks: [], isCorrupt: false });
  });

  test("save replaces the look with the same id", async () => {
    mockAsyncStorage({ "looks.v1": JSON.stringify([night]) });

    await lookStore.save({ ...night, speed: 9 });

    expect((await lookStore.list()).looks).toEqual([{ ...night, speed: 9 }]);
  });

  test("remove deletes only the given look", async () => {
    mockAsyncStorage({ "looks.v1": JSON.stringify([night, dawn]) });

    await lookStore.remove(night.id);

    expect((await lookStore.list()).looks).toEqual([dawn]);
  });

  test.each([
    ["a built-in look", getBuiltInLook("Ember")],
    ["an invalid look", invalidRecord],
  ])("save rejects %s and writes nothing", async (_description, look) => {
    const storage = mockAsyncStorage();

    await expect(lookStore.save(look)).rejects.toThrow(/builtIn|speed/);

    expect(storage.values).toEqual({});
  });

  test("concurrent saves are all stored", async () => {
    mockAsyncStorage();

    await Promise.all([lookStore.save(night), lookStore.save(dawn)]);

    expect((await lookStore.list()).looks).toEqual([night, dawn]);
  });

  test("a write fails without changing storage if its read fails", async () => {
    const storage = mockAsyncStorage({ "looks.v1": JSON.stringify([night]) });
    storage.shouldFail = (operation) => operation === "getItem";

    await expect(lookStore.save(dawn)).rejects.toThrow("getItem");

    expect(JSON.parse(storage.values["looks.v1"])).toEqual([night]);
  });

  test("the valid records load beside invalid ones", async () => {
    mockAsyncStorage({ "looks.v1": JSON.stringify([invalidRecord, null, night]) });

    expect(await lookStore.list()).toEqual({ looks: [night], isCorrupt: false });
  });

  test("an invalid record stays in storage through later writes", async () => {
    const storage = mockAsyncStorage({ "looks.v1": JSON.stringify([invalidRecord, night]) });

    await lookStore.save(dawn);
    await lookStore.remove(night.id);

    expect(JSON.parse(storage.values["looks.v1"])).toEqual([invalidRecord, dawn]);
  });
});

describe("a looks value that is not a JSON array", () => {
  test.each(['[{"id":', "{}", "null"])("%s lists as corrupt and empty", async (text) => {
    mockAsyncStorage({ "looks.v1": text });

    expect(await lookStore.list()).toEqual({ looks: [], isCorrupt: true });
  });

  test("is copied to looks.v1.corrupt by the first write", async () => {
    const storage = mockAsyncStorage({ "looks.v1": '[{"id":' });

    await lookStore.save(night);

    expect(storage.values["looks.v1.corrupt"]).toBe('[{"id":');
  });

  test("is not overwritten if the copy fails", async () => {
    const storage = mockAsyncStorage({ "looks.v1": '[{"id":' });
    storage.shouldFail = (operation, key) => operation === "setItem" && key === "looks.v1.corrupt";

    await expect(lookStore.save(night)).rejects.toThrow("looks.v1.corrupt");

    expect(storage.values).toEqual({ "looks.v1": '[{"id":' });
  });

  test("is appended to an earlier copy", async () => {
    const storage = mockAsyncStorage({ "looks.v1": "second", "looks.v1.corrupt": "first" });

    await lookStore.save(night);

    expect(storage.values["looks.v1.corrupt"]).toBe("first\nsecond");
  });

  test("is the only cause of a third key", async () => {
    const storage = mockAsyncStorage({ "looks.v1": JSON.stringify([invalidRecord]) });

    await lookStore.save(night);
    await lookStore.setState({ activeLookId: night.id });

    expect(Object.keys(storage.values)).toEqual(["looks.v1", "appstate.v1"]);
  });
});

describe("app state", () => {
  test.each(["{", "[]", "7"])("the value %s gives the defaults", async (text) => {
    mockAsyncStorage({ "appstate.v1": text });

    expect(await lookStore.getState()).toEqual(DEFAULT_APP_STATE);
  });

  test("valid fields survive beside an invalid one", async () => {
    mockAsyncStorage({
      "appstate.v1": JSON.stringify({ activeLookId: night.id, firstRunDone: "yes" }),
    });

    expect(await lookStore.getState()).toEqual({ ...DEFAULT_APP_STATE, activeLookId: night.id });
  });

  test("setState merges its patch and writes no default", async () => {
    const storage = mockAsyncStorage({ "appstate.v1": JSON.stringify({ activeLookId: night.id }) });

    await lookStore.setState({ firstRunDone: true });

    expect(JSON.parse(storage.values["appstate.v1"])).toEqual({
      activeLookId: night.id,
      firstRunDone: true,
    });
  });

  test("concurrent patches are all stored", async () => {
    mockAsyncStorage();

    await Promise.all([
      lookStore.setState({ firstRunDone: true }),
      lookStore.setState({ activeLookId: night.id }),
    ]);

    expect(await lookStore.getState()).toMatchObject({
      firstRunDone: true,
      activeLookId: night.id,
    });
  });
});
