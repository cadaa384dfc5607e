import { captureScreen, createAccount, createDemoAccount, expect, signIn, test } from "../support";
import { getButton, getField, openTab } from "../support/controls";

const dismissSheet = page => getButton(page, "Dismiss").click({ position: { x: 10, y: 10 } });

/** Changes the fake health app, and returns to the foreground so that the app reads it again. */
function configureHealth(page, settings) {
  return page.evaluate(healthSettings => {
    globalThis.dayplateHealth.configure(healthSettings);
    document.dispatchEvent(new Event("visibilitychange"));
  }, settings);
}

test("settings and its sheets", async ({ page, device }) => {
  await signIn(page, await createDemoAccount());
  await openTab(page, "Settings");
  await page.getByRole("switch").click();
  await captureScreen(page, "settings");

  await getButton(page, /^Protein, fat, carbs/).click();
  await getField(page, "Fat").fill("abc");
  await getButton(page, "Save").click();
  await captureScreen(page, "settings-goals-invalid");
  await dismissSheet(page);
  await getButton(page, "Discard").click();

  await getButton(page, /^Units/).click();
  await captureScreen(page, "settings-units");
  await dismissSheet(page);

  await getButton(page, "Privacy").click();
  await captureScreen(page, "settings-privacy");
  await getButton(page, "Back").click();

  await device.goOffline();
  await getButton(page, /^Units/).click();
  await page.getByRole("radio", { name: "Imperial" }).click();
  await getButton(page, "Sign out").click();
  await captureScreen(page, "settings-sign-out-unsent");
  await dismissSheet(page);

  await getButton(page, "Delete account").click();
  await getButton(page, "Delete everything").click();
  await captureScreen(page, "settings-delete-account-offline");
});

test("health sync states", async ({ page }) => {
  await signIn(page, await createDemoAccount());
  await openTab(page, "Settings");
  await configureHealth(page, { promptResult: [] });
  await page.getByRole("switch").click();
  await captureScreen(page, "settings-health-denied");

  await configureHealth(page, { promptResult: ["kcal", "ml"], failure: "before" });
  await page.getByRole("switch").click();
  await expect(page.getByText("couldn’t be sent")).toBeVisible();
  await captureScreen(page, "settings-health-failed");

  await configureHealth(page, { failure: "none" });
  await expect(page.getByText("protein, fat, carbs.")).toBeVisible();
  await captureScreen(page, "settings-health-partial");

  await configureHealth(page, { availability: "unavailable", grantedMetrics: [] });
  await captureScreen(page, "settings-health-unavailable");
});

test("sync with a failed change", async ({ page }) => {
  await signIn(page, await createAccount());
  const problem = { type: "about:blank", title: "Bad Request", status: 400, code: "invalid_record", detail: "Refused" };
  await page.route("**/sync/push", route => route.fulfill({ json: { results: [{ status: "rejected", problem }] } }));
  await getButton(page, "+250 ml").click();
  await openTab(page, "Settings");
  await getButton(page, /^Sync.*1 failed/).click();
  await captureScreen(page, "settings-sync-failed");
});
