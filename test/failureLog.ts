import { noop } from "es-toolkit";

/** Lets the current test log failures, which otherwise fail it. */
export function allowFailureLog() {
  jest.spyOn(console, "warn").mockImplementation(noop);
}
