import { listDates, shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";

const HEADER = "Day,Time,Group,Food Name,Amount,Energy (kcal),Water (g),Carbs (g),Fat (g),Protein (g),Category";
const GROUPS = ["Breakfast", "Lunch", "Dinner", "Snacks"];
const ROWS_PER_DAY = 10;
const DISTINCT_NAME_COUNT = 2000;

/** Returns a synthetic Cronometer export of `rowCount` rows, ten a day. The last day is `lastDate`. */
export function buildCronometerCsv(rowCount: number, lastDate: CalendarDate = "2026-05-16"): string {
  const dayCount = Math.ceil(rowCount / ROWS_PER_DAY);
  const dates = listDates(shiftDate(lastDate, 1 - dayCount), dayCount);
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const date = dates[Math.floor(index / ROWS_PER_DAY)];
    const time = `${8 + (index % ROWS_PER_DAY)}:15`;
    const name = `"Vegetable stew, recipe ${index % DISTINCT_NAME_COUNT}"`;
    return `${date},${time},${GROUPS[index % GROUPS.length]},${name},250.00 g,180.50,190.00,21.40,6.20,9.80,Soups`;
  });
  return `${HEADER}\n${rows.join("\n")}\n`;
}
