import { expect, type Locator, type Page } from "@playwright/test";

type Scope = Page | Locator;

/** A string `name` must match in full. Screens under the current one stay mounted, and role queries skip them. */
export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(scope: Scope, name: string): Locator {
  return scope.getByRole("textbox", { name, exact: true });
}

/** Taps a number field and waits until its text is selected, which react-native-web does in a timer. */
export async function focusNumberField(field: Locator): Promise<void> {
  await field.click();
  await expect(field).toHaveJSProperty("selectionStart", 0);
  await expect(field).toHaveJSProperty("selectionEnd", (await field.inputValue()).length);
}

export async function openTab(page: Page, name: "Today" | "Library" | "Habits" | "Settings"): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** Drags a finger across `target` by `distance` points. A negative distance is to the left. */
export async function swipeHorizontally(target: Locator, distance: number): Promise<void> {
  const stepCount = 12;
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devTools = await target.page().context().newCDPSession(target.page());
  await devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  for (let step = 1; step <= stepCount; step++) {
    const touchPoints = [{ x: start.x + (distance * step) / stepCount, y: start.y }];
    await devTools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
