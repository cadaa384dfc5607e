import path from "node:path";
import { convertMeasuresToPortions, type Measure } from "./portions";
import { readDelimitedFile, type SourceFood } from "./sourceFood";

const NUTRIENT_NUMBERS = { kcal: "208", protein: "203", fat: "204", carbs: "205" };
/** Baby Foods, and American Indian/Alaska Native Foods. */
const SPECIALTY_GROUP_CODES = ["0300", "3500"];

function readTable(sourceDirectory: string, fileName: string): string[][] {
  const config = { delimiter: "^", quoteChar: "~", newline: "\r\n" } as const;
  return readDelimitedFile(path.join(sourceDirectory, fileName), "latin1", config);
}

function readMeasures(sourceDirectory: string): Map<string, Measure[]> {
  const measuresByFood = new Map<string, Measure[]>();
  for (const [foodNumber = "", , quantity, description = "", grams] of readTable(sourceDirectory, "WEIGHT.txt")) {
    const measure = { quantity: Number(quantity), description, grams: Number(grams) };
    measuresByFood.set(foodNumber, [...(measuresByFood.get(foodNumber) ?? []), measure]);
  }
  return measuresByFood;
}

/** Reads the ASCII files of USDA's National Nutrient Database for Standard Reference, release 28. */
export function readStandardReferenceFoods(sourceDirectory: string): SourceFood[] {
  const measuresByFood = readMeasures(sourceDirectory);
  const nutrientValues = new Map(
    readTable(sourceDirectory, "NUT_DATA.txt").map(([foodNumber, nutrientNumber, value]) => [
      `${foodNumber}:${nutrientNumber}`,
      value,
    ]),
  );
  return readTable(sourceDirectory, "FOOD_DES.txt").map(row => {
    const [foodNumber = "", groupCode = "", description = "", , , manufacturer] = row;
    const getValue = (nutrient: keyof typeof NUTRIENT_NUMBERS): number =>
      Number(nutrientValues.get(`${foodNumber}:${NUTRIENT_NUMBERS[nutrient]}`));
    return {
      refCode: `sr-${foodNumber}`,
      key: foodNumber,
      description,
      isSpecialty: Boolean(manufacturer) || SPECIALTY_GROUP_CODES.includes(groupCode),
      per100G: { kcal: getValue("kcal"), protein: getValue("protein"), fat: getValue("fat"), carbs: getValue("carbs") },
      portions: convertMeasuresToPortions(measuresByFood.get(foodNumber) ?? [], description),
    };
  });
}
