import type { Page } from "@playwright/test";
import type { PNG } from "pngjs";

import { captureScreen, showPreview } from "../harness/capturePreview";
import type { PreviewRequest } from "../harness/previewRequest";

async function replaceSvgsWithBitmaps(): Promise<void> {
  const replacements = Array.from(document.querySelectorAll("svg"), async (svg) => {
    const layout = getComputedStyle(svg);
    const canvas = document.createElement("canvas");
    canvas.width = Math.round(Number.parseFloat(layout.width) * devicePixelRatio);
    canvas.height = Math.round(Number.parseFloat(layout.height) * devicePixelRatio);
    canvas.style.cssText = "width: 100%; height: 100%";

    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
    await image.decode();
    canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
    svg.style.display = "none";
    svg.after(canvas);
  });
  await Promise.all(replacements);
}

function restoreSvgs(): void {
  for (const canvas of document.querySelectorAll("canvas")) canvas.remove();
  for (const svg of document.querySelectorAll("svg")) svg.style.display = "";
}

/**
 * Captures the preview as react-native-svg composes it on Android: each `Svg` is a bitmap of its
 * layout size, which transforms stretch. Chromium would draw it at the display's resolution.
 */
export async function captureBitmapPreview(page: Page, request: PreviewRequest): Promise<PNG> {
  await showPreview(page, request);
  await page.evaluate(replaceSvgsWithBitmaps);
  const image = await captureScreen(page, request.size);
  await page.evaluate(restoreSvgs);
  return image;
}
