import { range } from "es-toolkit";

import { selectVisibleLook } from "../../dev/FakeOverlay";
import { createTestStore, RUNNING_DEVICE } from "../../test/createTestStore";
import { allowFailureLog } from "../../test/failureLog";
import { createLook, getBuiltInLook } from "../../test/looks";
import { MemoryLookStore } from "../../test/MemoryLookStore";

jest.useFakeTimers();

async function editDraftOnRunningOverlay() {
  const context = await createTestStore({ device: RUNNING_DEVICE });
  context.actions.openDraft({ isNewLook: false });
  context.actions.editDraft({ speed: 9 });
  await jest.runAllTimersAsync();
  return {
    ...context,
    getVisibleSpeed: () => selectVisibleLook(context.overlay.device.getState())?.speed,
  };
}

/** Edits the tail length from 5 to 100 within one second and returns the values that were displayed. */
async function dragTailLength() {
  const { store, actions, lookStore } = await createTestStore();
  const displayedValues: unknown[] = [];
  store.subscribe(
    (state) => state.displayedLook,
    (look) => displayedValues.push(look?.tailLength),
  );
  const storageSpy = jest.spyOn(lookStore, "shouldFail");
  actions.openDraft({ isNewLook: false });
  for (const tailLength of range(5, 101)) {
    actions.editDraft({ tailLength });
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.runAllTimersAsync();
  return { displayedValues, storageSpy };
}

test("a one-second drag rebuilds the light at most 20 times", async () => {
  expect((await dragTailLength()).displayedValues.length).toBeLessThanOrEqual(20);
});

test("a drag ends on its final value", async () => {
  expect((await dragTailLength()).displayedValues.at(-1)).toBe(100);
});

test("a drag does not access storage", async () => {
  expect((await dragTailLength()).storageSpy).not.toHaveBeenCalled();
});

test("activating a look updates a running overlay without waiting for a timer", async () => {
  const { actions, overlay } = await createTestStore({ device: RUNNING_DEVICE });

  await actions.activateLook(getBuiltInLook("Ember").id);

  expect(overlay.device.getState().storedLook?.name).toBe("Ember");
});

test("a fallback look does not replace the overlay's look after a failed read", async () => {
  allowFailureLog();
  const storedLook = createLook();
  const lookStore = new MemoryLookStore([storedLook], { activeLookId: storedLook.id });
  lookStore.setFailingMethods("list");

  const { overlay } = await createTestStore({
    lookStore,
    device: { ...RUNNING_DEVICE, storedLook },
  });

  expect(overlay.device.getState().storedLook).toEqual(storedLook);
});

test("a running overlay shows the draft", async () => {
  expect((await editDraftOnRunningOverlay()).getVisibleSpeed()).toBe(9);
});

test("the overlay does not persist the draft", async () => {
  const { overlay } = await editDraftOnRunningOverlay();

  expect(overlay.device.getState().storedLook?.speed).toBe(3);
});

test("discarding the draft restores the active look on the overlay", async () => {
  const { actions, getVisibleSpeed } = await editDraftOnRunningOverlay();

  actions.closeDraft();

  expect(getVisibleSpeed()).toBe(3);
});

test("leaving the app restores the active look on the overlay", async () => {
  const { lifecycle, getVisibleSpeed } = await editDraftOnRunningOverlay();

  lifecycle.setForeground(false);

  expect(getVisibleSpeed()).toBe(3);
});

test("returning to the app shows the draft on the overlay again", async () => {
  const { lifecycle, getVisibleSpeed } = await editDraftOnRunningOverlay();
  lifecycle.setForeground(false);

  lifecycle.setForeground(true);

  expect(getVisibleSpeed()).toBe(9);
});
