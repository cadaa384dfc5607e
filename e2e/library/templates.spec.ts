import { shiftDate } from "@/shared/lib/calendarDate";
import { buildDiaryEntry, buildTimestamp, expect, test, TODAY } from "../support";
import { getButton, getField } from "../support/controls";
import { BRUNCH, FLOUR, LIBRARY, PANCAKES, SUGAR } from "./records";
import {
  chooseItemAction,
  expectServerRecords,
  getRow,
  openLibrary,
  pickFood,
  pressTwice,
  selectOption,
} from "./steps";

test("acceptance 8: a template of 2 items adds 2 dinner entries with their macros", async ({ page }) => {
  const account = await openLibrary(page, [FLOUR, SUGAR, PANCAKES], "Templates");
  await getButton(page, "New template").click();
  await getField(page, "Name").fill("Sweet supper");
  for (const [name, amount] of Object.entries({ Pancakes: "2", Sugar: "20" })) {
    await getButton(page, "Add item").click();
    await pickFood(page, name, amount);
    await getButton(page, "Add to template").click();
  }

  await getButton(page, "Apply").click();
  await selectOption(page, "Dinner");
  await getButton(page, "Apply to dinner").click();

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Today" }).click();
  await expect(getButton(page, "Dinner actions")).toBeVisible();
  await expect(getRow(page, "Pancakes").first()).toContainText("400 kcal");
  await expect(getRow(page, "Sugar").first()).toContainText("80 kcal");
  await expectServerRecords(account, "diaryEntry").toHaveLength(2);
  for (const macros of [
    { protein: expect.closeTo(10), fat: expect.closeTo(2), carbs: expect.closeTo(86) },
    { protein: 0, fat: 0, carbs: 20 },
  ]) {
    const expectedEntry = expect.objectContaining({ date: TODAY, meal: "dinner", ...macros });
    await expectServerRecords(account, "diaryEntry").toContainEqual(expectedEntry);
  }
  await expectServerRecords(account, "template").toMatchObject([{ name: "Sweet supper" }]);
});

test("a double tap on Apply adds each item once, to the chosen day", async ({ page }) => {
  const account = await openLibrary(page, LIBRARY, "Templates");
  await getRow(page, "Brunch").click();

  await pressTwice(getButton(page, "Apply"));
  await selectOption(page, "Tomorrow");
  await pressTwice(getButton(page, "Apply to lunch"));

  const date = shiftDate(TODAY, 1);
  await expectServerRecords(account, "diaryEntry").toMatchObject([{ date }, { date }]);
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("one Undo removes all entries of an applied template", async ({ page }) => {
  await openLibrary(page, LIBRARY, "Templates");
  await chooseItemAction(page, "Brunch", "Add to diary");
  await getButton(page, "Apply to lunch").click();
  await expect(page.getByRole("status")).toContainText("2 foods added to lunch");

  await getButton(page, "Undo").click();

  await page.getByRole("tab", { name: "Today" }).click();
  await expect(page.getByText("Nothing logged yet")).toBeVisible();
});

test("the server accepts the entries of a template whose recipe has grown past one entry", async ({ page }) => {
  const grownRecipe = { ...PANCAKES, record: { ...PANCAKES.record, servings: 1, cookedWeightG: 3000 } };
  const account = await openLibrary(page, [FLOUR, SUGAR, grownRecipe, BRUNCH], "Templates");

  await chooseItemAction(page, "Brunch", "Add to diary");
  await getButton(page, "Apply to lunch").click();

  await expectServerRecords(account, "diaryEntry").toHaveLength(3);
});

test("a logged meal is saved as a template, with a manual entry as an editable manual item", async ({ page }) => {
  const flourEntry = buildDiaryEntry({
    itemType: "product",
    itemId: FLOUR.record.id,
    nameSnapshot: "Flour",
    grams: 50,
  });
  const manualEntry = buildDiaryEntry({ nameSnapshot: "Canteen soup", loggedAt: buildTimestamp(TODAY, "12:45") });
  const account = await openLibrary(page, [FLOUR, flourEntry, manualEntry]);
  await page.getByRole("tab", { name: "Today" }).click();

  await getButton(page, "Lunch actions").click();
  await getButton(page, "Save as template").click();
  await expect(getField(page, "Name")).toHaveValue("Usual lunch");
  await getRow(page, "Canteen soup").click();
  await getField(page, "Calories").fill("350");
  await getButton(page, "Update").click();
  await getButton(page, "Save").click();

  const expectedItems = [
    { itemType: "product", itemId: FLOUR.record.id, grams: 50 },
    { itemType: "manual", name: "Canteen soup", kcal: 350, protein: 20 },
  ];
  await expectServerRecords(account, "template").toMatchObject([{ name: "Usual lunch", items: expectedItems }]);
});

test("Add Entry's search finds recipes and templates", async ({ page }) => {
  await openLibrary(page, LIBRARY);
  await page.getByRole("tab", { name: "Today" }).click();
  await getButton(page, "Add food").click();

  await page.getByRole("textbox").fill("pancakes");
  await expect(getRow(page, "Pancakes").first()).toContainText("Recipe");
  await page.getByRole("textbox").fill("brunch");
  await expect(getRow(page, "Brunch").first()).toContainText("Template");
});
