import type { Browser, ViewportSize } from "@playwright/test";

const GAP_PX = 16;

export interface Screenshot {
  viewport: ViewportSize;
  png: Buffer;
}

/** Saves `screenshots` side by side as one PNG at `outputPath`, at one pixel per point. */
export async function saveContactSheet(browser: Browser, screenshots: Screenshot[], outputPath: string): Promise<void> {
  const width = screenshots.reduce((total, { viewport }) => total + viewport.width + GAP_PX, GAP_PX);
  const height = Math.max(...screenshots.map(({ viewport }) => viewport.height)) + 2 * GAP_PX;
  const imageTags = screenshots.map(
    ({ viewport, png }) => `<img width="${viewport.width}" src="data:image/png;base64,${png.toString("base64")}">`,
  );
  const bodyStyle = `display: flex; align-items: start; gap: ${GAP_PX}px; margin: ${GAP_PX}px; background: gray`;

  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: 1, isMobile: false });
  await page.setContent(`<body style="${bodyStyle}">${imageTags.join("")}</body>`);
  await page.screenshot({ path: outputPath });
  await page.close();
}
