import type { Page } from "@playwright/test";

import { openHarness } from "./capturePreview";
import type { SvgSnapshot, VsyncRecord } from "./frameRecorder";
import type { PreviewRequest } from "./previewRequest";

/** React reports every commit to this hook, in production builds too. */
const COMMIT_COUNTER_SCRIPT = `
  window.reactCommitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.reactCommitCount++,
  };`;

/** Covers the frames in which Reanimated starts the mappers of a new scene. */
const STARTUP_DURATION_MS = 100;

/** Plays the harness on a paused clock, one vsync at a time, so that records do not depend on load. */
export class SimulatedDisplay {
  private timestampMs = 0;

  private constructor(
    private readonly page: Page,
    private readonly refreshRate: number,
  ) {}

  /** `page` must be new. */
  static async open(page: Page, refreshRate: number): Promise<SimulatedDisplay> {
    await page.addInitScript(COMMIT_COUNTER_SCRIPT);
    await page.clock.install({ time: 0 });
    await openHarness(page);
    await page.clock.pauseAt("1970-01-02");
    await page.evaluate(() => window.frameRecorder.installFrameQueue());
    return new SimulatedDisplay(page, refreshRate);
  }

  /** Commits `request` without advancing the clock. */
  async render(request: PreviewRequest): Promise<void> {
    await this.page.evaluate((request) => window.renderPreview(request), request);
  }

  /** Commits `request`, then advances the clock until the preview is laid out and running. */
  async start(request: PreviewRequest): Promise<void> {
    await this.render(request);
    while ((await this.page.locator("svg").count()) === 0) await this.runVsync();
    await this.recordVsyncs(STARTUP_DURATION_MS);
  }

  /** Advances the clock by `durationMs` and returns one record per vsync. */
  async recordVsyncs(durationMs: number): Promise<VsyncRecord[]> {
    const vsyncCount = Math.round((durationMs * this.refreshRate) / 1000);
    const records: VsyncRecord[] = [];
    while (records.length < vsyncCount) records.push(await this.runVsync());
    return records;
  }

  async snapshotAllSvgs(): Promise<SvgSnapshot[]> {
    return JSON.parse(
      await this.page.evaluate(() => JSON.stringify(window.frameRecorder.snapshotAllSvgs())),
    );
  }

  private async runVsync(): Promise<VsyncRecord> {
    const previousTimestampMs = this.timestampMs;
    this.timestampMs += 1000 / this.refreshRate;
    await this.page.clock.runFor(Math.round(this.timestampMs) - Math.round(previousTimestampMs));
    // A string crosses to Node much faster than a large object.
    const recordJson = await this.page.evaluate(
      async (timestampMs) => JSON.stringify(await window.frameRecorder.runVsync(timestampMs)),
      this.timestampMs,
    );
    return JSON.parse(recordJson);
  }
}
