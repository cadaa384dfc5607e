import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { buildCronometerCsv } from "@dev/fakes/cronometerCsv";
import {
  buildDiaryEntry,
  createAccount,
  createDemoAccount,
  expect,
  pullRecords,
  pushChanges,
  reviseRecord,
  signIn,
  test,
  TODAY,
  type Account,
} from "./support";
import { chooseImportFile, openDataTransfer } from "./support/dataTransfer";

const LARGE_IMPORT_TIMEOUT_MS = 240_000;

async function signInAndOpenTransfer(page: Page, account: Account) {
  await signIn(page, account);
  await openDataTransfer(page);
}

async function downloadExport(page: Page, rowName: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: rowName }).click(),
  ]);
  return readFileSync(await download.path(), "utf8");
}

async function pullRecordIds(account: Account) {
  return Object.values(await pullRecords(account))
    .flatMap(records => records.map(record => record.id))
    .sort();
}

test("20,000 rows imported offline reach a second device", async ({ page, device, openDevice }) => {
  test.setTimeout(2 * LARGE_IMPORT_TIMEOUT_MS);
  const expectSlowly = expect.configure({ timeout: LARGE_IMPORT_TIMEOUT_MS });
  const text = buildCronometerCsv(20_000, TODAY);
  const account = await createAccount();
  const { page: secondPage } = await openDevice();
  await signIn(secondPage, account);
  await signInAndOpenTransfer(page, account);
  await device.goOffline();

  await chooseImportFile(page, "servings.csv", text);
  await page.getByRole("button", { name: "Import 20,000 entries" }).click({ timeout: LARGE_IMPORT_TIMEOUT_MS });
  await expectSlowly(page.getByRole("heading", { name: "20,000 entries imported" })).toBeVisible();
  await device.goOnline();

  await expectSlowly(secondPage.getByText("195 kcal left")).toBeVisible();
  await openDataTransfer(secondPage);
  const exportedText = await downloadExport(secondPage, "Food diary");
  expect(exportedText.match(/Vegetable stew/g)).toHaveLength(20_000);
  await chooseImportFile(secondPage, "servings.csv", text);
  await expectSlowly(secondPage.getByText("There’s nothing new to import")).toBeVisible();
});

test("View diary opens the last imported day", async ({ page }) => {
  await signInAndOpenTransfer(page, await createAccount());

  await chooseImportFile(page, "loseit.csv");
  await page.getByRole("button", { name: "Import 2 entries" }).click();
  await page.getByRole("button", { name: "View diary" }).click();

  await expect(page.getByRole("button", { name: /Cottage Cheese/ })).toBeVisible();
});

test("a device that imports the same file offline undoes no edit or deletion", async ({ page, openDevice }) => {
  const account = await createAccount();
  const offlineDevice = await openDevice();
  await signInAndOpenTransfer(offlineDevice.page, account);
  await offlineDevice.goOffline();
  await signInAndOpenTransfer(page, account);
  for (const devicePage of [page, offlineDevice.page]) {
    await chooseImportFile(devicePage, "servings.csv", buildCronometerCsv(2, TODAY));
    await devicePage.getByRole("button", { name: "Import 2 entries" }).click();
    await devicePage.getByRole("button", { name: "View diary" }).click();
  }
  await expect.poll(() => pullRecordIds(account)).toHaveLength(2);
  const [editedEntry, deletedEntry] = (await pullRecords(account)).diaryEntry;
  await pushChanges(account, [
    { type: "diaryEntry", record: reviseRecord(editedEntry!, { kcal: 500 }) },
    { type: "diaryEntry", record: reviseRecord(deletedEntry!, { deleted: true }) },
  ]);

  await offlineDevice.goOnline();

  await expect(offlineDevice.page.getByText("1,500 kcal left")).toBeVisible();
  expect(await pullRecordIds(account)).toHaveLength(2);
});

test("a backup exported offline restores every record in a new account", async ({ page, device, openDevice }) => {
  const [sourceAccount, targetAccount] = await Promise.all([createDemoAccount(), createAccount()]);
  await signInAndOpenTransfer(page, sourceAccount);
  await device.goOffline();
  const text = await downloadExport(page, "Everything");
  const { page: targetPage } = await openDevice();
  await signInAndOpenTransfer(targetPage, targetAccount);

  await chooseImportFile(targetPage, "backup.json", text);
  await targetPage.getByRole("button", { name: /^Import \d+ items/ }).click();

  await expect.poll(() => pullRecordIds(targetAccount)).toEqual(await pullRecordIds(sourceAccount));
});

test("the server accepts every record of the samples", async ({ page }) => {
  const account = await createAccount();
  await signInAndOpenTransfer(page, account);

  for (const name of [
    "myfitnesspal.csv",
    "cronometer.csv",
    "loseit.csv",
    "macrofactor.csv",
    "dayplate-backup-v1.json",
  ]) {
    await chooseImportFile(page, name);
    await page.getByRole("button", { name: /^Import \d+/ }).click();
    await page.getByRole("button", { name: "Close" }).click();
  }

  await expect.poll(() => pullRecordIds(account)).toHaveLength(3 + 4 + 2 + 3 + 14);
});

test("the food CSV keeps a formula as text and adds nothing to its own account", async ({ page }) => {
  const account = await createAccount();
  await pushChanges(account, [buildDiaryEntry({ nameSnapshot: "=SUM(A1)" })]);
  await signInAndOpenTransfer(page, account);

  const text = await downloadExport(page, "Food diary");
  await chooseImportFile(page, "food.csv", text);

  expect(text).toContain(`${TODAY},12:30,Lunch,'=SUM(A1),`);
  await expect(page.getByText("There’s nothing new to import")).toBeVisible();
});
