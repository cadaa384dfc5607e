import { createAccount, createCredentials, expect, fillCredentials, signIn, test } from "./support";

test("a new user signs up and arrives at an empty Today", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Create an account" }).click();
  await expect(page.getByRole("heading", { name: "Create your account" })).toBeVisible();

  await fillCredentials(page, createCredentials());
  await page.getByRole("button", { name: "Create account" }).click();

  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
  await expect(page.getByText("Nothing logged yet")).toBeVisible();
});

test("a user signs in to their own account", async ({ page }) => {
  const account = await createAccount();

  await signIn(page, account);

  await page.getByRole("tab", { name: "Settings" }).click();
  await expect(page.getByText(account.email)).toBeVisible();
});

test("a wrong password shows an error and keeps the typed email", async ({ page }) => {
  const { email } = await createAccount();
  await page.goto("/");

  await fillCredentials(page, { email, password: "incorrect password" });
  await page.getByRole("button", { name: "Sign in" }).click();

  await expect(page.getByRole("alert")).toContainText(/email.*password/i);
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(email);
});

test("a reload stays signed in", async ({ page }) => {
  await signIn(page, await createAccount());

  await page.reload();

  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
});

test("a reload stays signed in while the server is unreachable", async ({ page, device }) => {
  await signIn(page, await createAccount());
  device.disconnectServer();

  await page.reload();

  await expect(page.getByRole("button", { name: "Not synced" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
});
