import { MAX_USER_LOOK_COUNT } from "../look/limits";

export class LookLimitError extends Error {
  constructor() {
    super(`The user look count has reached MAX_USER_LOOK_COUNT (${MAX_USER_LOOK_COUNT})`);
  }
}

export class SettingsUnavailableError extends Error {
  constructor(permission: string, cause: unknown) {
    super(`Cannot open the settings page for permission "${permission}"`, { cause });
  }
}

export function logFailure(error: unknown): void {
  console.warn(error);
}
