export type Field =
  | "date"
  | "time"
  | "meal"
  | "name"
  | "kcal"
  | "protein"
  | "fat"
  | "carbs"
  | "grams"
  | "quantity"
  | "unit"
  | "unitGrams"
  | "amountText"
  | "deleted"
  | "id";

/** The food diary CSV of one app. */
export interface CsvLayout {
  appName: string;
  /** The accepted header names of each field. */
  columns: Partial<Record<Field, readonly [string, ...string[]]>>;
  /** The normalized meal name that marks a row as exercise. */
  exerciseMeal?: string;
  /** The normalized food name whose amount is a placeholder. */
  placeholderAmountName?: string;
  hasMonthFirstDates?: boolean;
  /** The app groups the thousands of its calories and never gives them three decimals, so `1,480` is 1480. */
  hasGroupedKcal?: boolean;
  /** The file follows the conventions of `writeCsv`. */
  isOwnExport?: boolean;
}

/** A file must have each of these that its layout lists. */
export const REQUIRED_FIELDS: readonly Field[] = ["date", "name", "kcal", "protein", "fat", "carbs"];

/** The export writes these columns in this order. */
export const DAYPLATE_COLUMNS = {
  date: ["Date"],
  time: ["Time"],
  meal: ["Meal"],
  name: ["Food"],
  quantity: ["Quantity"],
  unit: ["Portion"],
  grams: ["Weight (g)"],
  kcal: ["Calories (kcal)"],
  protein: ["Protein (g)"],
  fat: ["Fat (g)"],
  carbs: ["Carbs (g)"],
  id: ["Dayplate ID"],
} satisfies CsvLayout["columns"];

export const CSV_LAYOUTS: readonly CsvLayout[] = [
  { appName: "Dayplate", columns: DAYPLATE_COLUMNS, isOwnExport: true },
  {
    appName: "MyFitnessPal",
    columns: {
      date: ["Date"],
      time: ["Time"],
      meal: ["Meal"],
      kcal: ["Calories"],
      protein: ["Protein (g)"],
      fat: ["Fat (g)"],
      carbs: ["Carbohydrates (g)"],
    },
  },
  {
    appName: "Cronometer",
    columns: {
      date: ["Day"],
      time: ["Time"],
      meal: ["Group"],
      name: ["Food Name"],
      amountText: ["Amount"],
      kcal: ["Energy (kcal)"],
      protein: ["Protein (g)"],
      fat: ["Fat (g)"],
      carbs: ["Carbs (g)"],
    },
  },
  {
    appName: "Lose It!",
    columns: {
      date: ["Date"],
      meal: ["Type", "Meal"],
      name: ["Name"],
      quantity: ["Quantity"],
      unit: ["Units"],
      kcal: ["Calories"],
      protein: ["Protein (g)"],
      fat: ["Fat (g)"],
      carbs: ["Carbohydrates (g)"],
      deleted: ["Deleted"],
    },
    exerciseMeal: "exercise",
    hasMonthFirstDates: true,
    hasGroupedKcal: true,
  },
  {
    appName: "MacroFactor",
    columns: {
      date: ["Date"],
      time: ["Time"],
      name: ["Food Name"],
      quantity: ["Serving Qty"],
      unit: ["Serving Size"],
      unitGrams: ["Serving Weight (g)"],
      kcal: ["Calories (kcal)"],
      protein: ["Protein (g)"],
      fat: ["Fat (g)"],
      carbs: ["Carbs (g)"],
    },
    placeholderAmountName: "quickadd",
  },
];
