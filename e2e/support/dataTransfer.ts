import { readFileSync } from "node:fs";
import path from "node:path";
import type { Page } from "@playwright/test";
import { ROOT_DIRECTORY } from "@dev/scripts/environment";

export function readImportSample(name: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, "mobile/src/features/data-transfer/__fixtures__", name), "utf8");
}

export async function openDataTransfer(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Export and import" }).click();
}

/** Picks a file named `name` for import. `text` defaults to the sample of that name. */
export async function chooseImportFile(page: Page, name: string, text = readImportSample(name)): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: /^Choose (a|another) file/ }).click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
}
