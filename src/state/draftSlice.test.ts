import { createTestStore } from "../../test/createTestStore";
import { createColorEntry } from "./draftSlice";

jest.useFakeTimers();

test("an edit that arrives after the draft has closed is ignored", async () => {
  const { store, actions } = await createTestStore();
  actions.openDraft({ isNewLook: false });
  actions.closeDraft();

  actions.editDraft({ speed: 9 });
  actions.setDraftColors([createColorEntry("#FFFFFF")]);

  expect(store.getState().draft).toBeNull();
});
