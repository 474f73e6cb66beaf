import { screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";

import { performAction, pressButton, renderApp } from "../../../test/renderApp";

function throwInjectedFailure(): never {
  throw new Error("Injected failure of openDraft");
}

test("Try again brings the app back after a screen has thrown", async () => {
  jest.spyOn(console, "error").mockImplementation(noop);
  const { store, actions } = await renderApp();
  store.setState({ openDraft: throwInjectedFailure });
  await pressButton("Editor");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  await performAction(() => store.setState({ openDraft: actions.openDraft }));

  await pressButton("Try again");

  expect(screen.getByText("Comet tail")).toBeOnTheScreen();
});
