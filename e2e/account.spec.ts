import { createAccount, createDemoAccount, expect, fillCredentials, readMail, signIn, test } from "./support";
import { getButton, getField, openTab } from "./support/controls";

async function deleteAccount(page) {
  await openTab(page, "Settings");
  await getButton(page, "Delete account").click();
  await expect(page.getByRole("dialog")).toContainText("health app stays there");
  await getButton(page, "Delete everything").click();
  await expect(page.getByText("Your account and its data have been deleted.")).toBeVisible();
}

/** Counts the values that the storage stand-in has saved for accounts. */
async function countStoredAccountValues(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const records = origins.flatMap(origin => origin.indexedDB).flatMap(database => database.stores[0].records);
  return records.filter(record => JSON.stringify(record.key ?? record.keyEncoded).includes("account-")).length;
}

test("a password is reset with the code from the mail", async ({ page, openDevice }) => {
  const { email } = await createAccount();
  await page.goto("/");
  await getField(page, "Email").fill(email);
  await getButton(page, "Forgot password?").click();
  await getButton(page, "Send code").click();

  const [code] = (await readMail(email)).text.match(/\b\d{6}\b/);
  await getField(page, "Code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await getField(page, "New password").fill("a new password");
  await getButton(page, "Set new password").click();

  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
  await signIn((await openDevice()).page, { email, password: "a new password" });
});

test("a deleted account can no longer sign in", async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await deleteAccount(page);

  await fillCredentials(page, account);
  await getButton(page, "Sign in").click();

  await expect(page.getByRole("alert")).toContainText("don’t match");
});

test("deleting the account erases its data on every device", async ({ page, openDevice }) => {
  const account = await createDemoAccount();
  const { page: secondPage } = await openDevice();
  await signIn(secondPage, account);
  await signIn(page, account);
  await expect.poll(() => countStoredAccountValues(secondPage)).toBeGreaterThan(10);

  await deleteAccount(page);

  await expect(secondPage.getByText("Your account and its data have been deleted.")).toBeVisible();
  await expect.poll(() => Promise.all([page, secondPage].map(countStoredAccountValues))).toEqual([0, 0]);
});
