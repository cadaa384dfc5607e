import {
  createAccount,
  createCredentials,
  createDemoAccount,
  expect,
  fillCredentials,
  pullRecords,
  pushChanges,
  signIn,
  test,
} from "./support";
import { getButton, getField, openTab } from "./support/controls";
import { buildPancakeChanges, createShare } from "./support/shares";

/** Taps "Share link" and returns the path of the link that the share dialog's stand-in was given. */
async function shareLink(page) {
  const dialogPromise = page.waitForEvent("dialog").then(async dialog => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await getButton(page, "Share link").click();
  return (await dialogPromise).match(/\/share\/\w{10}$/)[0];
}

async function sharePancakes() {
  const owner = await createAccount();
  return { owner, ...(await createShare(owner, buildPancakeChanges())) };
}

test("acceptance 9: a shared recipe is saved by another user, and is unavailable once revoked", async ({
  page,
  openDevice,
}) => {
  const [owner, recipient] = await Promise.all([createAccount(), createAccount()]);
  await pushChanges(owner, buildPancakeChanges());
  await signIn(page, owner);
  await openTab(page, "Library");
  await page.getByRole("radio", { name: "Recipes" }).click();
  await getButton(page, /^Buttermilk pancakes.*servings/).click();
  await getButton(page, "Share").click();
  const linkPath = await shareLink(page);

  const { page: recipientPage } = await openDevice();
  await signIn(recipientPage, recipient);
  await recipientPage.goto(linkPath);
  await getButton(recipientPage, "Save to my library").click();

  await expect(getButton(recipientPage, /^Buttermilk pancakes.*200\skcal/)).toBeVisible();
  await recipientPage.getByRole("radio", { name: "Products" }).click();
  await expect(getButton(recipientPage, /^(Spelt flour|Cane sugar).*kcal/)).toHaveCount(2);
  await expect
    .poll(() => pullRecords(recipient))
    .toMatchObject({ recipe: [{ source: "shared" }], product: [{ source: "shared" }, { source: "shared" }] });

  await getButton(page, "Revoke link to Buttermilk pancakes").click();
  await getButton(page, "Revoke link").click();
  await expect(page.getByText("Links you share are listed here")).toBeVisible();
  await recipientPage.goto(linkPath);
  await expect(recipientPage.getByText("This share is no longer available")).toBeVisible();
});

test("a link opened while signed out returns to its preview after signing in", async ({ page }) => {
  await page.goto(`/share/${(await sharePancakes()).code}`);

  await fillCredentials(page, await createAccount());
  await getButton(page, "Sign in").click();

  await expect(page.getByRole("heading", { name: "Buttermilk pancakes" })).toBeVisible();
});

test("a link opened while signed out survives a restart and a sign-up", async ({ page }) => {
  await page.goto(`/share/${(await sharePancakes()).code}`);
  await getButton(page, "Create an account").click();
  await expect(getButton(page, "Create account")).toBeVisible();
  await page.reload();

  await fillCredentials(page, createCredentials());
  await getButton(page, "Create account").click();

  await expect(getButton(page, "Save to my library")).toBeVisible();
  await getButton(page, "Close").click();
  await expect(page.getByText("Nothing logged yet")).toBeVisible();
});

test("the owner sees the preview without a save button", async ({ page }) => {
  const { owner, code } = await sharePancakes();
  await signIn(page, owner);

  await page.goto(`/share/${code}`);

  await expect(page.getByText("This is your own link")).toBeVisible();
  await expect(getButton(page, "Save to my library")).toHaveCount(0);
});

test("a double tap on Save to my library saves one copy", async ({ page }) => {
  const recipient = await createAccount();
  await signIn(page, recipient);
  await page.goto(`/share/${(await sharePancakes()).code}`);

  await getButton(page, "Save to my library").evaluate(button => {
    button.click();
    button.click();
  });

  await expect(getButton(page, /^Buttermilk pancakes.*servings/)).toHaveCount(1);
  await expect.poll(async () => (await pullRecords(recipient)).recipe).toHaveLength(1);
});

test("a pasted link says that the phone is offline, and opens when it is back", async ({ page, device }) => {
  const { url } = await sharePancakes();
  await signIn(page, await createAccount());
  await openTab(page, "Library");
  await device.goOffline();

  await getButton(page, "Shared links").click();
  await getField(page, "Link or code").fill(url);
  await getButton(page, "Open").click();
  await expect(page.getByRole("heading", { name: "You’re offline" })).toBeVisible();
  await device.goOnline();

  await expect(getButton(page, "Save to my library")).toBeVisible();
});

test("a logged meal is shared as a template", async ({ page, openDevice }) => {
  await signIn(page, await createDemoAccount());
  await getButton(page, "Breakfast actions").click();
  await getButton(page, "Share as template").click();
  const linkPath = await shareLink(page);

  const { page: recipientPage } = await openDevice();
  await signIn(recipientPage, await createAccount());
  await recipientPage.goto(linkPath);
  await getButton(recipientPage, "Save to my library").click();

  await expect(getButton(recipientPage, /2\sitems\s· 446\skcal/)).toBeVisible();
});
