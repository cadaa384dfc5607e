import { captureScreen, createAccount, createCredentials, expect, fillCredentials, test } from "../support";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Welcome to Dayplate" })).toBeVisible();
});

test("sign in", async ({ page, device }) => {
  const submitButton = page.getByRole("button", { name: "Sign in" });
  await captureScreen(page, "sign-in");

  await submitButton.click();
  await expect(page.getByText("Enter your password.")).toBeVisible();
  await captureScreen(page, "sign-in-invalid");

  await fillCredentials(page, createCredentials());
  await submitButton.click();
  await expect(page.getByRole("alert")).toContainText(/email.*password/i);
  await captureScreen(page, "sign-in-refused");

  await device.goOffline();
  await submitButton.click();
  await expect(page.getByRole("alert")).toContainText(/connection/i);
  await captureScreen(page, "sign-in-offline");
});

test("sign up", async ({ page }) => {
  await page.getByRole("button", { name: "Create an account" }).click();
  await expect(page.getByRole("heading", { name: "Create your account" })).toBeVisible();
  await captureScreen(page, "sign-up");

  await fillCredentials(page, await createAccount());
  await page.getByRole("button", { name: "Create account" }).click();
  await expect(page.getByRole("alert")).toContainText(/already/i);
  await captureScreen(page, "sign-up-email-taken");
});

test("an ended session", async ({ page }) => {
  await page.route("**/sync/pull*", route =>
    route.continue({ headers: { ...route.request().headers(), authorization: "Bearer expired" } }),
  );
  await fillCredentials(page, await createAccount());
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByText("You’ve been signed out")).toBeVisible();
  await captureScreen(page, "sign-in-session-ended");
});
