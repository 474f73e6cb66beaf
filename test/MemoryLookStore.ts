import type { Look } from "../src/look/look";
import { DEFAULT_APP_STATE, type AppState } from "../src/storage/appState";
import type { LookStore } from "../src/storage/LookStore";

export class MemoryLookStore implements LookStore {
  appState: AppState;
  /** Called before each operation; true makes it reject. */
  shouldFail: (method: keyof LookStore) => boolean = () => false;

  constructor(
    public looks: Look[] = [],
    appState: Partial<AppState> = {},
  ) {
    this.appState = { ...DEFAULT_APP_STATE, ...appState };
  }

  setFailingMethods(...methods: (keyof LookStore)[]) {
    this.shouldFail = (method) => methods.includes(method);
  }

  async list() {
    this.throwIfFailing("list");
    return { looks: [...this.looks], isCorrupt: false };
  }

  async save(...looks: Look[]) {
    this.throwIfFailing("save");
    const ids = new Set(looks.map(({ id }) => id));
    this.looks = [...this.looks.filter(({ id }) => !ids.has(id)), ...looks];
  }

  async remove(id: string) {
    this.throwIfFailing("remove");
    this.looks = this.looks.filter((look) => look.id !== id);
  }

  async getState() {
    this.throwIfFailing("getState");
    return this.appState;
  }

  async setState(patch: Partial<AppState>) {
    this.throwIfFailing("setState");
    this.appState = { ...this.appState, ...patch };
  }

  private throwIfFailing(method: keyof LookStore) {
    if (this.shouldFail(method)) throw new Error(`Injected failure of LookStore.${method}`);
  }
}
