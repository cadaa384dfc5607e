import { createAccount, expect, signIn, test } from "./support";
import { getButton, getField } from "./support/controls";

async function signInTwoDevices(page, openDevice) {
  const account = await createAccount();
  const { page: secondPage } = await openDevice();
  await signIn(page, account);
  await signIn(secondPage, account);
  return secondPage;
}

async function logBananaAndWater(page) {
  await getButton(page, "Add food to breakfast").click();
  await getField(page, "Search foods, recipes, templates").fill("banana");
  await getButton(page, /^Banana/)
    .first()
    .click();
  await getButton(page, "Add to breakfast").click();
  await getButton(page, "+250 ml").click();
}

async function expectBananaAndWater(page, options?) {
  await expect(page.getByRole("img", { name: "105 kcal of" })).toBeVisible(options);
  await expect(page.getByRole("img", { name: "Water: 250 ml of" })).toBeVisible(options);
}

test("acceptance 10: entries logged offline show at once and reach a second device", async ({
  page,
  device,
  openDevice,
}) => {
  const secondPage = await signInTwoDevices(page, openDevice);
  await device.goOffline();

  await logBananaAndWater(page);
  await expectBananaAndWater(page);
  await expect(secondPage.getByText("Nothing logged yet")).toBeVisible();
  await device.goOnline();

  await expectBananaAndWater(secondPage, { timeout: 60_000 });
});

test("entries logged while the server is unreachable survive a reload and then sync", async ({
  page,
  device,
  openDevice,
}) => {
  const secondPage = await signInTwoDevices(page, openDevice);
  device.disconnectServer();
  await logBananaAndWater(page);
  await expectBananaAndWater(page);

  await page.reload();
  await expectBananaAndWater(page);
  device.reconnectServer();

  await expectBananaAndWater(secondPage, { timeout: 60_000 });
});

test("an entry reaches a second device well before its periodic pull", async ({ page, openDevice }) => {
  const secondPage = await signInTwoDevices(page, openDevice);

  await getButton(page, "+250 ml").click();

  await expect(secondPage.getByRole("img", { name: "Water: 250 ml of" })).toBeVisible({ timeout: 10_000 });
});
