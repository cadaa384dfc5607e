import { logEntries } from "@/entities/diary";
import { createActionContext } from "@dev/fakes/actionContext";
import { createTemplateFromMeal, createTemplateSchema } from "../model/templateForm";

const LUNCH = { date: "2027-01-09", meal: "lunch" };

function buildContent(nameSnapshot) {
  return { itemType: "manual", nameSnapshot, kcal: 100, protein: 1, fat: 2, carbs: 3 };
}

test("a template from a meal holds that meal's entries in order", () => {
  const context = createActionContext();
  logEntries(context, ["Soup", "Bread"].map(buildContent), LUNCH);
  logEntries(context, [buildContent("Pasta")], { ...LUNCH, meal: "dinner" });

  expect(createTemplateFromMeal(context, LUNCH).items.map(item => item.name)).toEqual(["Soup", "Bread"]);
});

test("a meal with more entries than a template holds is refused, not shortened", () => {
  const context = createActionContext();
  logEntries(context, Array(51).fill(buildContent("Olive")), LUNCH);

  const { error } = createTemplateSchema().safeParse(createTemplateFromMeal(context, LUNCH));

  expect(error.issues).toMatchObject([{ path: ["items"], message: "A template holds up to 50 items." }]);
});
