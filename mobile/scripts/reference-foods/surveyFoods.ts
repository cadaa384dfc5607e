import { createHash } from "node:crypto";
import path from "node:path";
import { readDelimitedFile, type SourceFood } from "./sourceFood";

type SurveyRow = Record<
  "foodName" | "data_type" | "food_category" | "Energy" | "Protein" | "Total fat" | "Carbohydrate",
  string
>;

const SPECIALTY_CATEGORY_PATTERN = /^(Baby|Formula)/;
/** Alcohol has energy that the three macronutrients do not account for. */
const ALCOHOL_CATEGORIES = ["Beer", "Wine", "Liquor and cocktails"];
const ENERGY_TOLERANCE = { kcal: 20, ratio: 0.15 };
const HASH_LENGTH = 8;

function convertRowToFood(row: SurveyRow): SourceFood {
  // These rows have no USDA code, so the description is their identity.
  const hash = createHash("sha256").update(row.foodName).digest("hex").slice(0, HASH_LENGTH);
  return {
    refCode: `fndds-${hash}`,
    key: row.foodName,
    description: row.foodName,
    isSpecialty: SPECIALTY_CATEGORY_PATTERN.test(row.food_category),
    per100G: {
      kcal: parseFloat(row.Energy),
      protein: parseFloat(row.Protein),
      fat: parseFloat(row["Total fat"]),
      carbs: parseFloat(row.Carbohydrate),
    },
    portions: [],
  };
}

/** Compares the stated energy with the Atwater estimate. A missing value fails the comparison. */
function hasConsistentEnergy(row: SurveyRow): boolean {
  const { kcal, protein, fat, carbs } = convertRowToFood(row).per100G;
  const excessKcal = kcal - (4 * protein + 9 * fat + 4 * carbs);
  const deviation = ALCOHOL_CATEGORIES.includes(row.food_category) ? -excessKcal : Math.abs(excessKcal);
  return deviation <= Math.max(ENERGY_TOLERANCE.kcal, ENERGY_TOLERANCE.ratio * kcal);
}

/** Reads the rows of USDA's Food and Nutrient Database for Dietary Studies whose energy agrees with their macros. */
export function readSurveyFoods(sourceDirectory: string): SourceFood[] {
  return readDelimitedFile<SurveyRow>(path.join(sourceDirectory, "fooddata.csv"), "utf8", { header: true })
    .filter(row => row.data_type === "survey_fndds_food" && hasConsistentEnergy(row))
    .map(convertRowToFood);
}
