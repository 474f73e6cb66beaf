import AsyncStorage from "@react-native-async-storage/async-storage";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { isPlainObject } from "es-toolkit/predicate/isPlainObject";
import { attempt } from "es-toolkit/util/attempt";
import pLimit from "p-limit";
import * as z from "zod";

import { lookSchema, type Look } from "../look/look";
import { appStateSchema, type AppState } from "./appState";
import type { LookListing, LookStore } from "./LookStore";

const LOOKS_KEY = "looks.v1";
const CORRUPT_LOOKS_KEY = "looks.v1.corrupt";
const APP_STATE_KEY = "appstate.v1";

const userLookSchema = lookSchema.extend({ builtIn: z.literal(false) });

/** `look` is undefined for an invalid `record`, which every write keeps as it is. */
type LookEntry = { record: unknown; look: Look | undefined };
type StoredLooks = { entries: LookEntry[]; corruptText: string | null };

/** Returns null for malformed `text`. */
function parseJson(text: string): unknown {
  const [, value] = attempt<unknown, SyntaxError>(() => JSON.parse(text));
  return value;
}

async function readLooks(): Promise<StoredLooks> {
  const text = (await AsyncStorage.getItem(LOOKS_KEY)) ?? "[]";
  const records = parseJson(text);
  if (!Array.isArray(records)) return { entries: [], corruptText: text };
  const entries = records.map((record: unknown) => ({
    record,
    look: userLookSchema.safeParse(record).data,
  }));
  return { entries, corruptText: null };
}

/** Appends to an earlier backup, which may hold looks that `corruptText` does not. */
async function backUpCorruptText(corruptText: string): Promise<void> {
  const backup = await AsyncStorage.getItem(CORRUPT_LOOKS_KEY);
  if (backup?.endsWith(corruptText)) return;
  await AsyncStorage.setItem(
    CORRUPT_LOOKS_KEY,
    backup === null ? corruptText : `${backup}\n${corruptText}`,
  );
}

async function rewriteLooks(
  transformEntries: (entries: LookEntry[]) => LookEntry[],
): Promise<void> {
  const { entries, corruptText } = await readLooks();
  const records = transformEntries(entries).map(({ record }) => record);
  if (corruptText !== null) await backUpCorruptText(corruptText);
  await AsyncStorage.setItem(LOOKS_KEY, JSON.stringify(records));
}

function omitLooks(entries: LookEntry[], ids: string[]): LookEntry[] {
  const omittedIds = new Set(ids);
  return entries.filter(({ look }) => look === undefined || !omittedIds.has(look.id));
}

async function readStateRecord(): Promise<Record<string, unknown>> {
  const record = parseJson((await AsyncStorage.getItem(APP_STATE_KEY)) ?? "{}");
  return isPlainObject(record) ? record : {};
}

export class AsyncStorageLookStore implements LookStore {
  /** Each write reads first, so concurrent writes would lose updates. */
  private readonly runExclusively = pLimit(1);

  async list(): Promise<LookListing> {
    const { entries, corruptText } = await this.runExclusively(readLooks);
    const looks = entries.flatMap(({ look }) => look ?? []);
    return { looks: uniqBy(looks, ({ id }) => id), isCorrupt: corruptText !== null };
  }

  async save(...looks: Look[]): Promise<void> {
    const ids = looks.map(({ id }) => id);
    const newEntries = looks.map((look) => ({ record: userLookSchema.parse(look), look }));
    await this.runExclusively(() =>
      rewriteLooks((entries) => [...omitLooks(entries, ids), ...newEntries]),
    );
  }

  remove(id: string): Promise<void> {
    return this.runExclusively(() => rewriteLooks((entries) => omitLooks(entries, [id])));
  }

  async getState(): Promise<AppState> {
    return appStateSchema.parse(await this.runExclusively(readStateRecord));
  }

  setState(patch: Partial<AppState>): Promise<void> {
    return this.runExclusively(async () => {
      const record = await readStateRecord();
      await AsyncStorage.setItem(APP_STATE_KEY, JSON.stringify({ ...record, ...patch }));
    });
  }
}
