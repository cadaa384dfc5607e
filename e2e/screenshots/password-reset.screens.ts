import { captureScreen, createCredentials, expect, test } from "../support";
import { getButton, getField } from "../support/controls";

test("password reset", async ({ page }) => {
  await page.goto("/reset-password");
  await getField(page, "Email").fill(createCredentials().email);
  await captureScreen(page, "password-reset");

  await getButton(page, "Send code").click();
  await getField(page, "Code").fill("123456");
  await getField(page, "New password").fill("a new password");
  await getButton(page, "Set new password").click();
  await expect(page.getByRole("alert")).toContainText("wrong or has expired");
  await captureScreen(page, "password-reset-wrong-code");
});
