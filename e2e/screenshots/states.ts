import { range } from "es-toolkit";

import { createSnapshot } from "../../src/look/settings";
import { createLook, getBuiltInLook } from "../../test/looks";
import type { AppDriver, LaunchOptions } from "../app/AppDriver";

type Step = (app: AppDriver) => Promise<unknown>;
export type ScreenState = LaunchOptions & { name: string; steps?: Step[] };

const night = createLook({
  name: "Night",
  effect: "twin",
  colors: ["#8B5CFF", "#FF4FA3", "#FFC53D"],
});
const lagoon = createLook({
  name: "Lagoon",
  effect: "flow",
  colors: ["#39FF88", "#22D3EE"],
  createdAt: 900,
});
const longNameLook = createLook({
  name: "Midsummer night over the fjord",
  effect: "flow",
  createdAt: 800,
});
const manyLooks = range(40).map((index) => ({
  ...(index % 2 ? night : lagoon),
  id: `look-${index}`,
  name: `Study ${40 - index}`,
  createdAt: 700 - index,
}));
const ember = getBuiltInLook("Ember");

const ALL_GRANTED = { drawOverApps: true, notifications: true, runAtStartup: true };
const NIGHT_ACTIVE = { looks: [night, lagoon], appState: { activeLookId: night.id } };
const EMBER_EDITED = {
  appState: {
    activeLookId: ember.id,
    appliedDraft: createSnapshot({ ...ember, effect: "twin", speed: 4 }, ember),
  },
};

const activateBuiltIn = (name: string): LaunchOptions => ({
  appState: { activeLookId: getBuiltInLook(name).id },
});
const pressButton =
  (name: string | RegExp): Step =>
  (app) =>
    app.pressButton(name);
const pressRadio =
  (name: string): Step =>
  (app) =>
    app.getControl("radio", name).click();
const toggleSwitch =
  (name: string): Step =>
  (app) =>
    app.getControl("switch", name).click();
const fillField =
  (text: string): Step =>
  (app) =>
    app.page.getByRole("textbox").fill(text);
const setDevice =
  (state: Parameters<AppDriver["setDeviceState"]>[0]): Step =>
  (app) =>
    app.setDeviceState(state);
const failWrites: Step = (app) => app.failStorageWrites();
const holdControl =
  (role: "button" | "slider", name: string, y = 0): Step =>
  (app) =>
    app.startDrag(app.getControl(role, name), { x: 0, y });
const scrollToEnd: Step = (app) =>
  app.page
    .getByRole("heading")
    .last()
    .evaluate((heading) => heading.scrollIntoView());
const enableLight: Step = (app) => app.page.getByRole("switch").click();

/** Captured on every device. Their steps do not depend on the language. */
export const MAIN_STATES: ScreenState[] = [
  { name: "home", appState: { firstRunDone: false } },
  {
    name: "home-needs-permission",
    ...EMBER_EDITED,
    steps: [enableLight, pressButton("Return to Rimlight")],
  },
  { name: "home-long-name", looks: [longNameLook], appState: { activeLookId: longNameLook.id } },
  {
    name: "home-held",
    ...activateBuiltIn("Nebula"),
    steps: [(app) => app.startDrag(app.page.getByRole("slider"), { x: 0, y: 0 })],
  },
  { name: "looks", path: "/looks", ...NIGHT_ACTIVE, looks: [night, lagoon, longNameLook] },
  { name: "looks-user-menu", path: "/looks", ...NIGHT_ACTIVE, steps: [pressButton(/Night/)] },
  { name: "editor", path: "/editor", ...NIGHT_ACTIVE },
  {
    name: "editor-ring-on",
    path: "/editor",
    appState: { calibration: { holeRingOn: true } },
    steps: [scrollToEnd],
  },
  { name: "editor-picker", path: "/editor", steps: [pressButton(/#FFC53D/)] },
  { name: "permissions", path: "/permissions" },
];

/** Captured on the reference phone only. */
export const DETAIL_STATES: ScreenState[] = [
  {
    name: "home-running",
    ...activateBuiltIn("Nebula"),
    steps: [setDevice({ permissions: ALL_GRANTED }), enableLight],
  },
  {
    name: "home-no-notifications",
    ...activateBuiltIn("Sunrise"),
    steps: [
      setDevice({
        permissions: { ...ALL_GRANTED, notifications: false },
        grantsNotificationPrompt: false,
      }),
      enableLight,
    ],
  },
  {
    name: "home-start-failed",
    ...activateBuiltIn("Deep sea"),
    steps: [setDevice({ permissions: ALL_GRANTED, refusesServiceStart: true }), enableLight],
  },
  { name: "home-edited", steps: [pressButton("Editor"), pressRadio("Twin"), pressButton("Apply")] },
  { name: "home-steady", ...activateBuiltIn("Moonlight") },
  { name: "home-storage-unreadable", looks: "{" },
  { name: "home-pressed", steps: [holdControl("button", "Looks")] },
  { name: "looks-empty", path: "/looks" },
  { name: "looks-many", path: "/looks", looks: manyLooks },
  { name: "looks-built-in-menu", path: "/looks", steps: [pressButton(/Ember/)] },
  {
    name: "looks-rename",
    path: "/looks",
    ...NIGHT_ACTIVE,
    steps: [pressButton(/Night/), pressButton("Rename")],
  },
  {
    name: "looks-delete",
    path: "/looks",
    ...NIGHT_ACTIVE,
    steps: [pressButton(/Night/), pressButton("Delete")],
  },
  {
    name: "looks-failed-write",
    path: "/looks",
    steps: [failWrites, pressButton(/Ember/), pressButton("Duplicate")],
  },
  { name: "looks-failed-apply", path: "/looks", steps: [failWrites, pressRadio("Ember")] },
  { name: "looks-replace-edits", path: "/looks", ...EMBER_EDITED, steps: [pressRadio("Voltage")] },
  { name: "editor-built-in", path: "/editor" },
  {
    name: "editor-one-color",
    path: "/editor",
    ...activateBuiltIn("Signal"),
    steps: [pressButton("Remove colour 1")],
  },
  { name: "editor-six-colors", path: "/editor", ...activateBuiltIn("Candy chase") },
  {
    name: "editor-dragging",
    path: "/editor",
    steps: [holdControl("button", "Reorder colour 1", 72)],
  },
  {
    name: "editor-halo-and-ring-off",
    path: "/editor",
    steps: [toggleSwitch("Soft halo"), scrollToEnd],
  },
  { name: "editor-disabled-sliders", path: "/editor", ...activateBuiltIn("Moonlight") },
  {
    name: "editor-invalid-hex",
    path: "/editor",
    steps: [pressButton(/#FFC53D/), fillField("#FFC5G")],
  },
  { name: "editor-name", path: "/editor", steps: [pressButton("Save as new"), fillField("Night")] },
  {
    name: "editor-empty-name",
    path: "/editor",
    steps: [pressButton("Save as new"), pressButton("Save")],
  },
  {
    name: "editor-failed-write",
    path: "/editor",
    steps: [failWrites, pressButton("Save as new"), fillField("Night"), pressButton("Save")],
  },
  { name: "editor-discard", path: "/editor", steps: [pressRadio("Flow"), pressButton("Back")] },
  {
    name: "editor-calibrate-all",
    path: "/editor",
    ...NIGHT_ACTIVE,
    steps: [pressButton("Use for all looks")],
  },
  {
    name: "permissions-inverse",
    path: "/permissions",
    steps: [
      pressButton(/Notifications/),
      setDevice({ permissions: { ...ALL_GRANTED, runAtStartup: false } }),
      pressButton("Return to Rimlight"),
    ],
  },
  { name: "permissions-limits", path: "/permissions", steps: [scrollToEnd] },
  {
    name: "permissions-settings-unavailable",
    path: "/permissions",
    steps: [setDevice({ hasSettingsPages: false }), pressButton(/Notifications/)],
  },
  { name: "unknown-route", path: "/missing" },
  {
    name: "error-boundary",
    // The Editor needs ids for its color rows while it mounts.
    steps: [(app) => app.page.evaluate("crypto.randomUUID = undefined"), pressButton("Editor")],
  },
];
