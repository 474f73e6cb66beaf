import * as fc from "fast-check";

import { lookSettingsArbitrary, PROPERTY_SEED } from "../../test/arbitraries";
import { launchTestStore } from "../../test/createTestStore";
import { allowFailureLog } from "../../test/failureLog";
import { mockAsyncStorage } from "../../test/mockAsyncStorage";
import type { Look } from "../look/look";
import { AsyncStorageLookStore } from "../storage/AsyncStorageLookStore";
import { selectActiveLook } from "./selectors";
import type { RootState } from "./store";

jest.useFakeTimers();

const commandArbitrary = fc.record({
  type: fc.constantFrom(
    "create",
    "overwrite",
    "rename",
    "duplicate",
    "delete",
    "activate",
    "restart",
  ),
  name: fc.constantFrom("Night", "night", "Night (2)", "🌊".repeat(30), "Dawn"),
  settings: lookSettingsArbitrary,
  lookIndex: fc.nat(),
  /** The storage operations of the command that fail, by their order. */
  failingOperationIndices: fc.array(fc.nat(8), { maxLength: 2 }),
});
type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the acknowledged commands must have stored. */
type Model = { looks: Map<string, Look>; activeLookId?: string };

async function runCommand(
  { type, name, settings, lookIndex }: Command,
  state: RootState,
  model: Model,
) {
  const recordLook = (look: Look) => model.looks.set(look.id, look);
  if (type === "create" || state.userLooks.length === 0) {
    recordLook(await state.createLook(name, settings));
    return;
  }
  const { id } = state.userLooks[lookIndex % state.userLooks.length];
  if (type === "overwrite") recordLook(await state.overwriteLook(id, settings));
  if (type === "rename") recordLook(await state.renameLook(id, name));
  if (type === "duplicate") recordLook(await state.duplicateLook(id));
  if (type === "delete") await state.deleteLook(id).then(() => model.looks.delete(id));
  if (type === "activate") await state.activateLook(id).then(() => (model.activeLookId = id));
}

function rethrowUnlessInjected(error: Error) {
  if (!error.message.startsWith("Injected failure")) throw error;
}

async function runCommandsAndRestart(commands: Command[]) {
  const storage = mockAsyncStorage();
  const model: Model = { looks: new Map() };
  const launchApp = async () => (await launchTestStore(new AsyncStorageLookStore())).store;
  let store = await launchApp();
  for (const command of commands) {
    let operationIndex = 0;
    storage.shouldFail = () => command.failingOperationIndices.includes(operationIndex++);
    if (command.type === "restart") store = await launchApp();
    else await runCommand(command, store.getState(), model).catch(rethrowUnlessInjected);
  }
  storage.shouldFail = () => false;
  return { model, state: (await launchApp()).getState() };
}

function expectAfterAnyCommands(checkResult: (result: { model: Model; state: RootState }) => void) {
  allowFailureLog();
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: "max" });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) =>
    checkResult(await runCommandsAndRestart(commands)),
  );
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns: 200 });
}

test("a restart shows exactly the acknowledged changes", () =>
  expectAfterAnyCommands(({ model, state }) => {
    expect(new Map(state.userLooks.map((look) => [look.id, look]))).toEqual(model.looks);
  }));

test("names are unique after a restart", () =>
  expectAfterAnyCommands(({ state: { userLooks } }) => {
    expect(new Set(userLooks.map(({ name }) => name.toLowerCase())).size).toBe(userLooks.length);
  }));

test("the active look after a restart is the last activated one, or Comet tail if that was deleted", () =>
  expectAfterAnyCommands(({ model, state }) => {
    const expectedName = model.looks.get(model.activeLookId ?? "")?.name ?? "Comet tail";
    expect(selectActiveLook(state).name).toBe(expectedName);
  }));
