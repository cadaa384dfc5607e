import { readFileSync } from "node:fs";
import { parse } from "yaml";
import { LIMITS } from "../limits";

const { schemas } = parse(readFileSync("api/openapi.yaml", "utf8")).components;

test("the app's limits equal those of the OpenAPI file", () => {
  expect(LIMITS).toEqual({
    minPasswordLength: schemas.Password.minLength,
    maxPasswordBytes: schemas.Password.maxLength,
    maxEmailLength: schemas.Email.maxLength,
    maxFoodNameLength: schemas.FoodName.maxLength,
    maxBrandLength: schemas.Product.properties.brand.maxLength,
    maxPortionLabelLength: schemas.PortionLabel.maxLength,
    maxPortionCount: schemas.Product.properties.portions.maxItems,
    maxPortionQuantity: schemas.Quantity.maximum,
    maxKcalPer100G: schemas.Product.properties.kcal100.maximum,
    maxMacroPer100G: schemas.MacroPer100G.maximum,
    maxGrams: schemas.Grams.maximum,
    maxEntryKcal: schemas.EntryKcal.maximum,
    maxEntryMacro: schemas.EntryMacro.maximum,
    minServings: schemas.Recipe.properties.servings.minimum,
    maxServings: schemas.Recipe.properties.servings.maximum,
    maxCookedWeightG: schemas.Recipe.properties.cookedWeightG.maximum,
    maxIngredientCount: schemas.Recipe.properties.ingredients.maxItems,
    maxNotesLength: schemas.Recipe.properties.notes.maxLength,
    maxTemplateItemCount: schemas.Template.properties.items.maxItems,
    minWaterMl: schemas.WaterEntry.properties.ml.minimum,
    maxWaterMl: schemas.WaterEntry.properties.ml.maximum,
    minGoalKcal: schemas.Goals.properties.kcal.minimum,
    maxGoalKcal: schemas.Goals.properties.kcal.maximum,
    maxGoalMacroG: schemas.Goals.properties.proteinG.maximum,
    minGoalWaterMl: schemas.Goals.properties.waterMl.minimum,
    maxGoalWaterMl: schemas.Goals.properties.waterMl.maximum,
    maxHabitNameLength: schemas.Habit.properties.name.maxLength,
    maxPreviousScheduleCount: schemas.Habit.properties.previousSchedules.maxItems,
    maxPushChangeCount: schemas.PushRequest.properties.changes.maxItems,
  });
});
