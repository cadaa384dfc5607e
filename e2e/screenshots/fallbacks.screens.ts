import { captureScreen, createAccount, expect, signIn, test } from "../support";
import { getButton } from "../support/controls";

test.use({ expectedErrorPattern: /Injected render failure/ });

test("the not-found route", async ({ page }) => {
  await signIn(page, await createAccount());
  await page.goto("/no-such-page");
  await expect(page.getByText("This page doesn’t exist")).toBeVisible();
  await captureScreen(page, "not-found");

  await getButton(page, "Go to Today").click();
  await expect(page.getByText("Nothing logged yet")).toBeVisible();
});

test("the error boundary", async ({ page }) => {
  await signIn(page, await createAccount());
  await page.addInitScript(() =>
    Object.defineProperty(Intl.NumberFormat.prototype, "format", {
      get() {
        throw new Error("Injected render failure");
      },
    }),
  );
  await page.reload();
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen(page, "error-boundary");
});
