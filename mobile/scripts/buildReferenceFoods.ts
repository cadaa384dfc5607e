import { writeFileSync } from "node:fs";
import path from "node:path";
import { readCommonFoods } from "./reference-foods/commonFoods";
import { selectOtherFoods } from "./reference-foods/otherFoods";
import { readStandardReferenceFoods } from "./reference-foods/standardReference";
import { readSurveyFoods } from "./reference-foods/surveyFoods";
import { convertFoodToRow } from "./reference-foods/tableFood";

const OUTPUT_PATH = path.join(__dirname, "../src/entities/food/model/reference/referenceFoods.gen.json");

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) {
  console.error("Usage: npm run build:foods -- SOURCE_DIRECTORY (see docs/food-data.md)");
  process.exit(2);
}

const sourceFoods = [...readStandardReferenceFoods(sourceDirectory), ...readSurveyFoods(sourceDirectory)];
const commonFoods = readCommonFoods(sourceFoods);
const lines = [...commonFoods, ...selectOtherFoods(sourceFoods, commonFoods)]
  .sort((left, right) => left.rank - right.rank)
  .map(food => JSON.stringify(convertFoodToRow(food)));

writeFileSync(OUTPUT_PATH, `[\n${lines.join(",\n")}\n]\n`);
console.log(`Wrote ${lines.length} foods (${commonFoods.length} common) from ${sourceFoods.length} source rows.`);
