import { getMealForTime, MEALS, USUAL_MEAL_TIMES } from "@/entities/diary";
import { LIMITS } from "@/shared/api";
import { i18n } from "@/shared/i18n";
import type { TimeOfDay } from "@/shared/lib/localTime";
import { memoize } from "@/shared/lib/memoize";
import type { Nutrients } from "@/shared/lib/nutrients";
import { truncateText } from "@/shared/lib/text";
import { normalizeKeyword } from "../entryIdentity";
import type { CsvEntry, SkipReason } from "../importFile";
import { ImportRefusalError } from "../refusal";
import { readAmount } from "./amounts";
import { cleanCellText, unescapeCellText } from "./cellText";
import type { DateReader } from "./dates";
import type { CsvLayout } from "./layouts";
import type { NumberReader } from "./numbers";
import { parseTime } from "./parseDateTime";
import { refuseCell, type TableRow } from "./readTable";

const TRUE_PATTERN = /^(?:1(?:[.,]0+)?|true|yes)$/i;
const FALSE_PATTERN = /^(?:0(?:[.,]0+)?|false|no)$/i;
const ID_PATTERN = /^[\w:-]{1,128}$/;
const REPLACEMENT_CHARACTER = "\ufffd";

function isWithinLimits({ kcal, protein, fat, carbs }: Nutrients): boolean {
  return (
    Math.min(kcal, protein, fat, carbs) >= 0 &&
    kcal <= LIMITS.maxEntryKcal &&
    Math.max(protein, fat, carbs) <= LIMITS.maxEntryMacro
  );
}

/** Returns the function that turns each row of one file, in order, into an entry or the reason to skip it. */
export function createRowReader(
  layout: CsvLayout,
  readNumber: NumberReader,
  readDate: DateReader["readDate"],
): (row: TableRow) => CsvEntry | SkipReason {
  const decodeText = layout.isOwnExport ? unescapeCellText : cleanCellText;
  const decodeName = memoize((text: string) => truncateText(decodeText(text), LIMITS.maxFoodNameLength));
  const decodeLabel = memoize((text: string) => truncateText(decodeText(text), LIMITS.maxPortionLabelLength));
  const getKeyword = memoize(normalizeKeyword);
  const getTime = memoize(parseTime);
  const findMeal = memoize((text: string) => MEALS.find(meal => [meal, `${meal}s`].includes(getKeyword(text))));
  const usedIds = new Set<string>();

  function isDeleted(row: TableRow): boolean {
    const text = row.cells.deleted;
    if (!text || FALSE_PATTERN.test(text)) {
      return false;
    }
    return TRUE_PATTERN.test(text) || refuseCell("invalidFlag", layout, row, "deleted");
  }

  function readTime(row: TableRow): TimeOfDay | undefined {
    const text = row.cells.time;
    return text ? (getTime(text) ?? refuseCell("invalidTime", layout, row, "time")) : undefined;
  }

  /** A row without a name is named after its meal and its app. The name is part of the id, so it is not translated. */
  function readName(row: TableRow): string {
    const { name = "", meal } = row.cells;
    if (!layout.isOwnExport && (name || meal)?.includes(REPLACEMENT_CHARACTER)) {
      refuseCell("invalidCharacter", layout, row, name ? "name" : "meal");
    }
    return decodeName(name) || decodeName(meal ? `${meal} (${layout.appName})` : layout.appName);
  }

  /** A row that was copied in a spreadsheet repeats an id, and is a new entry. */
  function readExportedId({ cells }: TableRow): string | undefined {
    const id = cells.id?.toLowerCase();
    if (!id || !ID_PATTERN.test(id) || usedIds.has(id)) {
      return undefined;
    }
    usedIds.add(id);
    return id;
  }

  return row => {
    const { date: dateText, meal: mealText = "", name = "" } = row.cells;
    if (getKeyword(mealText) === layout.exerciseMeal) {
      return "exercise";
    }
    if (!row.fitsHeader) {
      throw new ImportRefusalError(i18n.t("dataTransfer.refusals.wrongCellCount", { rowNumber: row.rowNumber }));
    }
    if (isDeleted(row)) {
      return "deleted";
    }
    if (!dateText) {
      return "noDate";
    }
    const kcal = readNumber(row, "kcal");
    if (kcal === undefined) {
      return "noEnergy";
    }
    const time = readTime(row);
    const meal = findMeal(mealText) ?? (time ? getMealForTime(time) : "snack");
    const amount = getKeyword(name) === layout.placeholderAmountName ? {} : readAmount(row, readNumber, decodeLabel);
    const content = {
      date: readDate(row),
      meal,
      nameSnapshot: readName(row),
      grams: amount.grams,
      portion: amount.portion,
      kcal,
      protein: readNumber(row, "protein") ?? 0,
      fat: readNumber(row, "fat") ?? 0,
      carbs: readNumber(row, "carbs") ?? 0,
    };
    return isWithinLimits(content)
      ? { content, time: time ?? USUAL_MEAL_TIMES[meal], exportedId: readExportedId(row) }
      : "outOfRange";
  };
}
