import {
  buildDiaryEntry,
  buildProduct,
  createAccount,
  expect,
  pullRecords,
  pushChanges,
  signIn,
  test,
} from "./support";
import { focusNumberField, getButton, getField, openTab, swipeHorizontally } from "./support/controls";

const YESTERDAY = "Friday, May 15, 2026";
const MUESLI = { name: "House muesli", kcal100: 200, protein100: 10 };

async function signInWithRecords(page, changes) {
  const account = await createAccount();
  await pushChanges(account, changes);
  await signIn(page, account);
  return account;
}

async function openAmountSheet(page, name) {
  await getButton(page, "Add food to lunch").click();
  await getField(page, "Search foods, recipes, templates").fill(name);
  await getButton(page, new RegExp(`^${name}`)).click();
}

test("acceptance 1: a new account starts empty", async ({ page }) => {
  await signIn(page, await createAccount());

  await expect(page.getByText("Nothing logged yet")).toBeVisible();
  await expect(getButton(page, "Add food")).toBeVisible();
  const zeroTotals = ["0 kcal of 2,000 kcal", "Protein: 0 of", "Fat: 0 of", "Carbs: 0 of", "Water: 0 ml of"];
  for (const name of zeroTotals) {
    await expect(page.getByRole("img", { name })).toBeVisible();
  }
});

test("acceptance 2: a created product is logged with its computed values", async ({ page }) => {
  await signIn(page, await createAccount());
  await getButton(page, "Add food to lunch").click();
  await getButton(page, "Create product").click();
  await getField(page, "Name").fill("House muesli");
  await getField(page, "Calories").fill("200");
  await getField(page, "Protein").fill("10");
  await getButton(page, "Save product").click();

  await getField(page, "Amount").fill("150");
  await getButton(page, "Add to lunch").click();

  await expect(getButton(page, /^House muesli/)).toHaveText(/150\sg\s· 15\sg\sprotein300\skcal/);
  await expect(getButton(page, "Lunch actions")).toBeVisible();
  await expect(page.getByRole("img", { name: "300 kcal of 2,000 kcal" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Protein: 15 of 120 g" })).toBeVisible();
});

test("acceptance 3: editing a product leaves yesterday's entry unchanged", async ({ page }) => {
  await signInWithRecords(page, [buildProduct(MUESLI)]);
  await page.getByRole("radio", { name: YESTERDAY }).click();
  await openAmountSheet(page, "House muesli");
  await getField(page, "Amount").fill("150");
  await getButton(page, "Add to lunch").click();

  await openTab(page, "Library");
  await getButton(page, /^House muesli.*200\skcal/).click();
  await getField(page, "Calories").fill("100");
  await getButton(page, "Save product").click();
  await expect(getButton(page, /^House muesli.*100\skcal/)).toBeVisible();

  await openTab(page, "Today");
  await expect(page.getByRole("radio", { name: YESTERDAY })).toBeChecked();
  await expect(getButton(page, /^House muesli/)).toContainText("300 kcal");
});

test("acceptance 6: water past the goal shows more than 100%", async ({ page }) => {
  await signIn(page, await createAccount());

  await getButton(page, "+500 ml").click({ clickCount: 4 });
  await getButton(page, "+250 ml").click();

  await expect(page.getByText("2,250 / 2,000 ml")).toBeVisible();
  await expect(page.getByText("113%")).toBeVisible();
});

test("typing an amount digit by digit keeps the focus and the text", async ({ page }) => {
  await signInWithRecords(page, [buildProduct(MUESLI)]);
  await openAmountSheet(page, "House muesli");
  const amountField = getField(page, "Amount");
  await focusNumberField(amountField);

  for (const text of ["1", "15", "150", "150,", "150,0"]) {
    await page.keyboard.type(text.at(-1));

    await expect(amountField).toHaveValue(text);
    await expect(amountField).toBeFocused();
  }
});

test("a double tap on the amount sheet's button logs one entry", async ({ page }) => {
  await signInWithRecords(page, [buildProduct(MUESLI)]);
  await openAmountSheet(page, "House muesli");

  await getButton(page, "Add to lunch").dblclick();

  await expect(page.getByRole("img", { name: "200 kcal of 2,000 kcal" })).toBeVisible();
});

test("a swiped entry is deleted, and Undo restores it", async ({ page }) => {
  await signInWithRecords(page, [buildDiaryEntry()]);

  await swipeHorizontally(getButton(page, /^Sandwich/), -170);
  await getButton(page, "Delete").click();
  await expect(page.getByText("Nothing logged yet")).toBeVisible();
  await getButton(page, "Undo").click();

  await expect(getButton(page, /^Sandwich/)).toBeVisible();
});

test("a swiped entry is moved to another meal, day and time under the same id", async ({ page }) => {
  const entryChange = buildDiaryEntry();
  const account = await signInWithRecords(page, [entryChange]);

  await swipeHorizontally(getButton(page, /^Sandwich/), -170);
  await getButton(page, "Edit").click();
  await page.getByRole("radio", { name: "Dinner" }).click();
  await page.getByRole("radio", { name: "Yesterday" }).click();
  await page.getByLabel("Time", { exact: true }).fill("20:15");
  await getButton(page, "Save").click();

  await expect
    .poll(async () => (await pullRecords(account)).diaryEntry)
    .toMatchObject([
      { id: entryChange.record.id, date: "2026-05-15", meal: "dinner", loggedAt: "2026-05-16T00:15:00.000Z" },
    ]);
});

test("swiping the week strip selects the same weekday of the previous week", async ({ page }) => {
  await signIn(page, await createAccount());

  await swipeHorizontally(page.getByRole("radio", { name: "Sunday, May 10, 2026" }), 300);

  await expect(page.getByRole("radio", { name: "Saturday, May 9, 2026", checked: true })).toBeInViewport();
});
