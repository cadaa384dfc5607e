import type { Locator, Page } from "@playwright/test";
import { shiftDate } from "@/shared/lib/calendarDate";
import {
  buildDiaryEntry,
  buildHabit,
  buildProduct,
  buildTemplate,
  buildTimestamp,
  createAccount,
  expect,
  pushChanges,
  signIn,
  test,
  TODAY,
} from "./support";
import { getButton } from "./support/controls";

const CHICKEN = buildProduct({ name: "Roast chicken", kcal100: 165 });
const COUSCOUS = buildProduct({ name: "Herb couscous", kcal100: 120 });
const FLAPJACK = buildProduct({ name: "Flapjack", kcal100: 450 });

interface Steps {
  tap(control: Locator): Promise<void>;
  /** Types into the field that has focus. A field that needs a tap first costs that tap too. */
  type(text: string): Promise<void>;
}

const getSearchField = (page: Page) => page.getByRole("textbox", { name: "Search foods, recipes, templates" });

async function expectToday(page: Page) {
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
  await expect(getSearchField(page)).toBeHidden();
}

async function expectDayKcal(page: Page, kcal: string) {
  await expect(page.getByRole("img", { name: `${kcal} kcal of 2,000 kcal`, exact: true })).toBeVisible();
}

/** Runs `task` from Today back to Today, and returns how many taps and typed fields it took. */
async function countSteps(page: Page, task: (steps: Steps) => Promise<void>) {
  let stepCount = 0;
  await expectToday(page);
  await task({
    async tap(control) {
      stepCount++;
      await control.tap();
    },
    async type(text) {
      stepCount++;
      await expect(page.locator("input:focus")).toBeVisible();
      await page.keyboard.type(text);
    },
  });
  await expectToday(page);
  return stepCount;
}

function buildLunch(daysAgo: number, ...foods: [product: typeof CHICKEN, grams: number][]) {
  const date = shiftDate(TODAY, -daysAgo);
  return foods.map(([{ record }, grams], index) =>
    buildDiaryEntry({
      date,
      itemType: "product",
      itemId: record.id,
      nameSnapshot: record.name,
      grams,
      kcal: (record.kcal100 * grams) / 100,
      loggedAt: buildTimestamp(date, `12:3${index}`),
    }),
  );
}

test.describe("with no history", () => {
  test.beforeEach(async ({ page }) => signIn(page, await createAccount()));

  test("two new foods, each with an amount and unit, take 3 steps", async ({ page }) => {
    const stepCount = await countSteps(page, async ({ tap, type }) => {
      await tap(getButton(page, "Add food"));
      await type("150g chicken breast, rice 1 cup");
      await tap(getButton(page, "Add 2 to lunch"));
    });

    expect(stepCount).toBe(3);
    await expect(getButton(page, /^Chicken breast, roasted/)).toContainText("150 g");
    await expect(getButton(page, /^White rice, cooked/)).toContainText("1 cup");
  });

  test("calories alone take 3 steps", async ({ page }) => {
    const stepCount = await countSteps(page, async ({ tap, type }) => {
      await tap(getButton(page, "Add food"));
      await type("350");
      await tap(getButton(page, "Add 350 kcal to lunch"));
    });

    expect(stepCount).toBe(3);
    await expectDayKcal(page, "350");
  });

  test("a glass of water takes 1 step", async ({ page }) => {
    expect(await countSteps(page, ({ tap }) => tap(getButton(page, "+250 ml")))).toBe(1);

    await expect(page.getByLabel(/^Water: 250/)).toBeVisible();
  });

  test("acceptance 12: offline, reference foods are listed and can be logged", async ({ page, device }) => {
    await device.goOffline();

    await getButton(page, "Add food").tap();
    await getSearchField(page).fill("apple");
    await expect(getButton(page, /^Apple juice/).first()).toBeVisible();
    await getButton(page, /^Apple 1\smedium/).tap();
    await getButton(page, "Add to lunch").tap();

    await expectToday(page);
    await expect(getButton(page, /^Apple/)).toContainText("1 medium · 182 g");
  });

  test("the return key adds a typed meal, and one Undo removes all of it", async ({ page }) => {
    await getButton(page, "Add food").tap();
    await getSearchField(page).fill("2 eggs, 1,5 bananas and 30 g oats");
    await page.keyboard.press("Enter");
    await expect(page.getByText("3 foods added to lunch")).toBeVisible();

    await getButton(page, "Undo").tap();

    await expectDayKcal(page, "0");
  });

  test("each line of a typed meal can be changed or removed before it is added", async ({ page }) => {
    await getButton(page, "Add food").tap();
    await getSearchField(page).fill("2 eggs, 150g rice, 2 qzxqzx");
    await expect(getButton(page, "Add 3 to lunch")).toBeDisabled();

    await getButton(page, "Remove 2 qzxqzx").tap();
    await getButton(page, /^Egg/).tap();
    await page.getByRole("textbox", { name: "Amount" }).fill("3");
    await getButton(page, "Save").tap();
    await getButton(page, /^White rice/).tap();
    await getButton(page, "Change food").tap();
    await page.getByRole("textbox", { name: "Search foods", exact: true }).fill("brown rice");
    await getButton(page, /^Brown rice, cooked/).tap();
    await getButton(page, "Add 2 to lunch").tap();

    await expectToday(page);
    await expect(getButton(page, /^Egg/)).toContainText("3 large");
    await expect(getButton(page, /^Brown rice, cooked/)).toContainText("150 g");
  });

  test("a product created for an unknown food takes that line's amount", async ({ page }) => {
    await getButton(page, "Add food").tap();
    await getSearchField(page).fill("50 g qzxqzx");
    await getButton(page, /Not found/).tap();

    await getButton(page, "Create product").tap();
    await page.getByRole("textbox", { name: "Calories" }).fill("300");
    await getButton(page, "Save product").tap();
    await getButton(page, "Add to lunch").tap();

    await expectDayKcal(page, "150");
  });

  test("a quick add with a name can be logged again", async ({ page }) => {
    await getButton(page, "Add food").tap();
    await getButton(page, "Quick add").tap();
    await page.getByRole("textbox", { name: "Calories" }).fill("420");
    await page.getByRole("textbox", { name: "Name (optional)" }).fill("Canteen curry");
    await getButton(page, "Add to lunch").tap();

    await getButton(page, "Add food to dinner").tap();
    await getButton(page, "Add Canteen curry").tap();
    await expect(page.getByText("1 added to dinner")).toBeVisible();
    await getButton(page, "Done").tap();

    await expectDayKcal(page, "840");
  });
});

test.describe("with a history", () => {
  test.beforeEach(async ({ page }) => {
    const account = await createAccount();
    const items = [CHICKEN, FLAPJACK].map(({ record: { id } }) => ({
      id,
      itemType: "product" as const,
      itemId: id,
      grams: 100,
    }));
    await pushChanges(account, [
      CHICKEN,
      COUSCOUS,
      FLAPJACK,
      buildTemplate({ name: "Picnic", items }),
      buildHabit({ name: "Morning walk" }),
      ...buildLunch(1, [CHICKEN, 200], [COUSCOUS, 150]),
      ...buildLunch(2, [CHICKEN, 120], [COUSCOUS, 100], [FLAPJACK, 60]),
    ]);
    await signIn(page, account);
  });

  test("two usual foods take 2 steps, and the second chip does not move between them", async ({ page }) => {
    const secondChip = page.getByRole("checkbox", { name: "Herb couscous" });

    const stepCount = await countSteps(page, async ({ tap }) => {
      await secondChip.tap({ trial: true });
      const initialBox = await secondChip.boundingBox();
      await tap(page.getByRole("checkbox", { name: "Roast chicken" }));
      await expectDayKcal(page, "330");
      expect(await secondChip.boundingBox()).toEqual(initialBox);
      await tap(secondChip);
    });

    expect(stepCount).toBe(2);
    await expectDayKcal(page, "510");
    await getButton(page, "Undo").tap();
    await expectDayKcal(page, "0");
  });

  for (const { task, name, kcal } of [
    { task: "a recent food with its last amount", name: "Flapjack", kcal: "270" },
    { task: "a template", name: "Picnic", kcal: "615" },
  ]) {
    test(`${task} takes 3 steps`, async ({ page }) => {
      const stepCount = await countSteps(page, async ({ tap }) => {
        await tap(getButton(page, "Add food"));
        await tap(getButton(page, `Add ${name}`));
        await tap(getButton(page, "Done"));
      });

      expect(stepCount).toBe(3);
      await expectDayKcal(page, kcal);
      await getButton(page, "Undo").tap();
      await expectDayKcal(page, "0");
    });
  }

  test("yesterday's meal again takes 1 step", async ({ page }) => {
    expect(await countSteps(page, ({ tap }) => tap(getButton(page, /^Same as yesterday/)))).toBe(1);

    await expectDayKcal(page, "510");
    await getButton(page, "Undo").tap();
    await expectDayKcal(page, "0");
  });

  test("a habit takes 1 step", async ({ page }) => {
    const checkbox = page.getByRole("checkbox", { name: "Morning walk" });

    expect(await countSteps(page, ({ tap }) => tap(checkbox))).toBe(1);

    await expect(checkbox).toBeChecked();
  });

  test("the amount sheet of a search result opens on its last amount", async ({ page }) => {
    await getButton(page, "Add food").tap();
    await getSearchField(page).fill("roast chicken");
    await expect(getButton(page, "Quick add")).toBeHidden();

    await getButton(page, /^Roast chicken 200/).tap();

    await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("200");
  });

  for (const action of ["Copy meal to…", "Copy whole day to…"]) {
    test(`"${action}" copies a past day's entries to today, with Undo`, async ({ page }) => {
      await page.getByRole("radio", { name: "Thursday, May 14, 2026" }).tap();
      await getButton(page, "Lunch actions").tap();
      await getButton(page, action).tap();
      await getButton(page, "Copy").tap();

      await expect(page.getByRole("radio", { name: "Saturday, May 16, 2026" })).toBeChecked();
      await expectDayKcal(page, "588");
      await getButton(page, "Undo").tap();
      await expectDayKcal(page, "0");
    });
  }
});
