import type { Locator, Page } from "@playwright/test";
import type { Change, RecordType } from "@/shared/sync";
import { createAccount, expect, pullRecords, pushChanges, signIn, type Account } from "../support";
import { getButton, getField } from "../support/controls";

/** Returns the pressable row whose text starts with `name`. */
export function getRow(page: Page, name: string): Locator {
  return getButton(page, new RegExp(`^${name.replace(/[().]/g, "\\$&")}`));
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

/** Signs in to a new account that holds `changes`, and opens `segment` of the Library. */
export async function openLibrary(page: Page, changes: Change[], segment = "Products"): Promise<Account> {
  const account = await createAccount();
  await pushChanges(account, changes);
  await signIn(page, account);
  await page.getByRole("tab", { name: "Library" }).click();
  await selectOption(page, segment);
  return account;
}

export async function chooseItemAction(page: Page, itemName: string, action: string): Promise<void> {
  await getButton(page, `Actions for ${itemName}`).click();
  await getButton(page, action).click();
}

/** Searches the open food picker for `name` and types its `amount`. */
export async function pickFood(page: Page, name: string, amount: string): Promise<void> {
  await page.getByRole("textbox", { name: "Search foods" }).fill(name);
  await getRow(page, name).first().click();
  await getField(page, "Amount").fill(amount);
}

/** Presses `button` twice before the app can render, as the fastest double tap does. */
export async function pressTwice(button: Locator): Promise<void> {
  await button.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

/** Polls the records of `type` that the server holds for `account`, without tombstones. */
export function expectServerRecords(account: Account, type: RecordType) {
  return expect.poll(async () => (await pullRecords(account))[type].filter(record => !record.deleted));
}
