import type { Point } from "../../src/geometry/types";

export type SvgNode = { tagName: string; attributes: Record<string, string>; children: SvgNode[] };

/** An `Svg` view and its layout size, which is the size of its bitmap on Android. */
export type SvgSnapshot = { widthPx: number; heightPx: number; root: SvgNode };

/** What the page did in one refresh interval of the simulated display. */
export type VsyncRecord = {
  timestampMs: number;
  frameCallbackCount: number;
  reactCommitCount: number;
  hasChanged: boolean;
  changedSvgs: SvgSnapshot[];
  headCenters: Point[];
};

export type FrameRecorder = {
  /** Replaces requestAnimationFrame with a queue that only `runVsync` flushes. */
  installFrameQueue: () => void;
  runVsync: (timestampMs: number) => Promise<VsyncRecord>;
  snapshotAllSvgs: () => SvgSnapshot[];
};

declare global {
  interface Window {
    frameRecorder: FrameRecorder;
    /** Incremented by the React DevTools hook that `SimulatedDisplay` installs. */
    reactCommitCount: number;
  }
}

function serializeNode(element: Element): SvgNode {
  const entries = Array.from(element.attributes, ({ name, value }) => [name, value]);
  return {
    tagName: element.tagName,
    attributes: Object.fromEntries(entries),
    children: Array.from(element.children, serializeNode),
  };
}

function snapshotSvg(svg: Element): SvgSnapshot {
  const { width, height } = getComputedStyle(svg);
  return {
    widthPx: Math.round(Number.parseFloat(width) * devicePixelRatio),
    heightPx: Math.round(Number.parseFloat(height) * devicePixelRatio),
    root: serializeNode(svg),
  };
}

function getHeadCenters(): Point[] {
  return Array.from(document.querySelectorAll('[data-testid="edge-preview-head"]'), (head) => {
    const { x, y, width, height } = head.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Resolves after all pending microtasks. It uses no timer, because the page's clock is paused. */
function waitForNextTask(): Promise<unknown> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

export function createFrameRecorder(): FrameRecorder {
  const pendingCallbacks = new Map<number, FrameRequestCallback>();
  const mutatedNodes = new Set<Node>();
  let lastRequestId = 0;

  function installFrameQueue(): void {
    window.requestAnimationFrame = (callback) => {
      pendingCallbacks.set(++lastRequestId, callback);
      return lastRequestId;
    };
    window.cancelAnimationFrame = (requestId) => pendingCallbacks.delete(Number(requestId));
    new MutationObserver((mutations) => {
      for (const { target } of mutations) mutatedNodes.add(target);
    }).observe(document.body, { attributes: true, childList: true, subtree: true });
  }

  async function runVsync(timestampMs: number): Promise<VsyncRecord> {
    let frameCallbackCount = 0;
    for (const [requestId, callback] of Array.from(pendingCallbacks)) {
      const isCancelled = !pendingCallbacks.delete(requestId);
      if (isCancelled) continue;
      frameCallbackCount++;
      callback(timestampMs);
    }
    await waitForNextTask();

    const nodes = Array.from(mutatedNodes);
    const changedSvgs = Array.from(document.querySelectorAll("svg"))
      .filter((svg) => nodes.some((node) => svg.contains(node)))
      .map(snapshotSvg);
    const { reactCommitCount } = window;
    mutatedNodes.clear();
    window.reactCommitCount = 0;
    return {
      timestampMs,
      frameCallbackCount,
      reactCommitCount,
      hasChanged: nodes.length > 0,
      changedSvgs,
      headCenters: getHeadCenters(),
    };
  }

  const snapshotAllSvgs = (): SvgSnapshot[] =>
    Array.from(document.querySelectorAll("svg"), snapshotSvg);
  return { installFrameQueue, runVsync, snapshotAllSvgs };
}
