import { randomUUID } from "expo-crypto";

import { DEFAULT_LOOK } from "../look/builtInLooks";
import { MAX_USER_LOOK_COUNT } from "../look/limits";
import type { Look, LookSettings } from "../look/look";
import { createUniqueName, normalizeName } from "../look/names";
import { pickSettings } from "../look/settings";
import { logFailure, LookLimitError } from "./errors";
import { selectLookById } from "./selectors";
import type { SliceContext } from "./store";

/** Each action resolves only after its change is stored. */
export type UserLooksSlice = {
  createLook: (name: string, settings: LookSettings) => Promise<Look>;
  overwriteLook: (id: string, settings: LookSettings) => Promise<Look>;
  renameLook: (id: string, name: string) => Promise<Look>;
  duplicateLook: (id: string) => Promise<Look>;
  deleteLook: (id: string) => Promise<void>;
};

export function createUserLooksSlice(context: SliceContext): UserLooksSlice {
  const { lookStore, getState, setState, runExclusively } = context;

  /** Reads first, so names and limits hold against storage even after a failed launch read. */
  function runOnStoredLooks<Result>(action: () => Promise<Result>): Promise<Result> {
    return runExclusively(async () => {
      await getState().reloadUserLooks();
      return action();
    });
  }

  function getLook(id: string): Look {
    const look = selectLookById(getState(), id);
    if (look === undefined) throw new Error(`No look has id "${id}"`);
    return look;
  }

  function getUserLookNames(excludedId?: string): string[] {
    return getState()
      .userLooks.filter(({ id }) => id !== excludedId)
      .map(({ name }) => name);
  }

  async function insertLook(name: string, settings: LookSettings): Promise<Look> {
    const { userLooks } = getState();
    if (userLooks.length >= MAX_USER_LOOK_COUNT) throw new LookLimitError();
    // The new look sorts first even if the device's clock was set back.
    const createdAt = Math.max(Date.now(), (userLooks.at(0)?.createdAt ?? 0) + 1);
    const look: Look = {
      ...pickSettings(settings),
      id: randomUUID(),
      name,
      builtIn: false,
      createdAt,
      updatedAt: createdAt,
    };
    await lookStore.save(look);
    setState({ userLooks: [look, ...userLooks] });
    return look;
  }

  async function updateLook(id: string, patch: Partial<Look>): Promise<Look> {
    const updatedLook = { ...getLook(id), ...patch, updatedAt: Date.now() };
    await lookStore.save(updatedLook);
    const userLooks = getState().userLooks.map((look) => (look.id === id ? updatedLook : look));
    setState({ userLooks });
    return updatedLook;
  }

  return {
    createLook: (name, settings) =>
      runOnStoredLooks(() =>
        insertLook(createUniqueName(normalizeName(name), getUserLookNames()), settings),
      ),

    overwriteLook: (id, settings) => runOnStoredLooks(() => updateLook(id, pickSettings(settings))),

    renameLook: (id, name) =>
      runOnStoredLooks(async () => {
        const look = getLook(id);
        const uniqueName = createUniqueName(normalizeName(name), getUserLookNames(id));
        return uniqueName === look.name ? look : updateLook(id, { name: uniqueName });
      }),

    duplicateLook: (id) =>
      runOnStoredLooks(() => {
        const look = getLook(id);
        return insertLook(createUniqueName(look.name, [look.name, ...getUserLookNames()]), look);
      }),

    deleteLook: (id) =>
      runOnStoredLooks(async () => {
        await lookStore.remove(id);
        const { userLooks, appState, writeAppState } = getState();
        setState({ userLooks: userLooks.filter((look) => look.id !== id) });
        if (appState.activeLookId !== id) return;
        // If this write fails, the unknown `activeLookId` resolves to the same look.
        await writeAppState({ activeLookId: DEFAULT_LOOK.id, appliedDraft: null }).catch(
          logFailure,
        );
      }),
  };
}
