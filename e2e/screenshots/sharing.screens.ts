import {
  buildProduct,
  buildTemplate,
  captureScreen,
  createAccount,
  expect,
  pushChanges,
  signIn,
  test,
} from "../support";
import { getButton, getField, openTab } from "../support/controls";
import { buildPancakeChanges, createShare } from "../support/shares";

const LONG_NAME = "Stone-ground wholemeal sourdough bread with toasted sunflower and pumpkin seeds!";

test.use({ usesRealTime: true });

test("the share sheets", async ({ page, device }) => {
  const owner = await createAccount();
  await pushChanges(owner, buildPancakeChanges());
  await createShare(owner, [buildProduct({ name: LONG_NAME })]);
  await signIn(page, owner);
  await openTab(page, "Library");

  await getButton(page, "Shared links").click();
  await getField(page, "Link or code").fill("pancakes");
  await getButton(page, "Open").click();
  await captureScreen(page, "sharing-links-invalid");
  await getButton(page, "Dismiss").click({ position: { x: 10, y: 10 } });

  await page.getByRole("radio", { name: "Recipes" }).click();
  await getButton(page, /^Buttermilk pancakes.*servings/).click();
  await getButton(page, "Share").click();
  await getButton(page, "Share link").click();
  await expect(getButton(page, "Revoke link to Buttermilk pancakes")).toBeVisible();
  await captureScreen(page, "sharing-sheet");

  await device.goOffline();
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "sharing-sheet-offline");
});

test("the preview", async ({ page, device }) => {
  const owner = await createAccount();
  const pancakes = buildPancakeChanges({ notes: "Rest the batter for ten minutes." });
  const items = [
    { id: "pancakes", itemType: "recipe", itemId: pancakes[0].record.id, servings: 2 },
    { id: "coffee", itemType: "manual", name: "Coffee", kcal: 30, protein: 1, fat: 1, carbs: 3 },
  ];
  const sharedChanges = {
    recipe: pancakes,
    template: [buildTemplate({ name: "Sunday breakfast", items }), ...pancakes],
    product: [buildProduct({ name: LONG_NAME, brand: "Corner Bakery", servingG: 45 })],
  };
  await signIn(page, await createAccount());

  for (const [type, changes] of Object.entries(sharedChanges)) {
    await page.goto(`/share/${(await createShare(owner, changes)).code}`);
    await expect(getButton(page, "Save to my library")).toBeVisible();
    await captureScreen(page, `shared-${type}`);
  }

  await page.goto("/share/AAAAAAAAAA");
  await expect(page.getByText("This share is no longer available")).toBeVisible();
  await captureScreen(page, "shared-unavailable");

  const pendingRoute = new Promise(resolve => page.route("**/shares/*", resolve));
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "shared-loading");

  await device.goOffline();
  await (await pendingRoute).abort();
  await expect(page.getByRole("heading", { name: "You’re offline" })).toBeVisible();
  await captureScreen(page, "shared-offline");
});

test("the owner's preview", async ({ page }) => {
  const owner = await createAccount();
  const { code } = await createShare(owner, buildPancakeChanges());
  await signIn(page, owner);
  await page.goto(`/share/${code}`);
  await expect(page.getByText("This is your own link")).toBeVisible();
  await captureScreen(page, "shared-owner");
});
