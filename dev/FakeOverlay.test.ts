import scenarios from "../test/fixtures/overlay-scenarios.json";
import { createLook } from "../test/looks";
import { FakeAppLifecycle } from "./FakeAppLifecycle";
import { FakeOverlay, selectVisibleLook } from "./FakeOverlay";

function createSteps(
  overlay: FakeOverlay,
  lifecycle: FakeAppLifecycle,
): Record<string, () => void | Promise<void>> {
  return {
    startNight: () => overlay.start(createLook({ name: "Night" })),
    startDawn: () => overlay.start(createLook({ name: "Dawn" })),
    updateToDawn: () => overlay.update(createLook({ name: "Dawn" })),
    previewDraft: () => overlay.previewDraft(createLook({ name: "Draft" })),
    clearDraft: () => overlay.previewDraft(null),
    stop: () => overlay.stop(),
    turnOffFromNotification: () => overlay.turnOffFromNotification(),
    leaveApp: () => lifecycle.setForeground(false),
    returnToApp: () => lifecycle.setForeground(true),
    grantPermission: () => overlay.setPermission("drawOverApps", true),
    revokePermission: () => overlay.setPermission("drawOverApps", false),
    turnScreenOff: () => overlay.device.setState({ isScreenOn: false }),
    turnScreenOn: () => overlay.device.setState({ isScreenOn: true }),
    refuseService: () => overlay.device.setState({ refusesServiceStart: true }),
    allowService: () => overlay.device.setState({ refusesServiceStart: false }),
  };
}

// OverlayScenarioTest.kt runs the same table against the native controller.
test.each(scenarios)("$name", async ({ steps, expected }) => {
  const lifecycle = new FakeAppLifecycle();
  const overlay = new FakeOverlay(lifecycle, {
    widthPx: 1080,
    heightPx: 2400,
    density: 2.625,
    rotation: 0,
    cornerRadiiPx: null,
    cutoutBoundsPx: null,
  });
  const events: string[] = [];
  overlay.addListener("statusChanged", (report) => events.push(report.status));
  overlay.addListener("turnedOffFromNotification", () => events.push("turnedOffFromNotification"));
  const stepsByName = createSteps(overlay, lifecycle);

  for (const stepName of steps) await stepsByName[stepName]();

  const visibleLookName = selectVisibleLook(overlay.device.getState())?.name ?? null;
  expect({ ...(await overlay.getStatus()), visibleLookName, events }).toEqual(expected);
});
