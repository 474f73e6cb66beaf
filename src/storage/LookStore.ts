import type { Look } from "../look/look";
import type { AppState } from "./appState";

export type LookListing = {
  looks: Look[];
  /** True if the stored value is not a list at all. `looks` is then empty. */
  isCorrupt: boolean;
};

/** Persistent storage. A method rejects if a read or write fails, and then changes no look. */
export interface LookStore {
  list(): Promise<LookListing>;
  /** Inserts or replaces user looks by id, in one write. */
  save(...looks: Look[]): Promise<void>;
  remove(id: string): Promise<void>;
  getState(): Promise<AppState>;
  /** Merges `patch` into the stored state. */
  setState(patch: Partial<AppState>): Promise<void>;
}
