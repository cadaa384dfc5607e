import { MEALS, selectMealEntries } from "@/entities/diary";
import type { DiaryEntry, Meal } from "@/shared/api";
import { getLocalDateTime, type Clock, type TimeOfDay } from "@/shared/lib/localTime";
import { compareStrings } from "@/shared/lib/text";
import type { ActionContext } from "@/shared/session";
import { escapeCellText } from "./cellText";
import { DAYPLATE_COLUMNS } from "./layouts";
import type { CsvCell, CsvSource } from "./writeCsv";

type DiaryField = keyof typeof DAYPLATE_COLUMNS;

const DIARY_FIELDS = Object.keys(DAYPLATE_COLUMNS) as DiaryField[];

/** These are part of the file format, like the column names, and are not translated. */
const MEAL_NAMES: Record<Meal, string> = { breakfast: "Breakfast", lunch: "Lunch", dinner: "Dinner", snack: "Snack" };

function getLocalTime(timestamp: string, clock: Clock): TimeOfDay {
  return getLocalDateTime(Date.parse(timestamp), clock.getTimeZone()).time;
}

function buildDiaryRow(entry: DiaryEntry, clock: Clock): CsvCell[] {
  const cells: Partial<Record<DiaryField, CsvCell>> = {
    ...entry,
    time: getLocalTime(entry.loggedAt, clock),
    meal: MEAL_NAMES[entry.meal],
    name: escapeCellText(entry.nameSnapshot),
    quantity: entry.portion?.quantity,
    unit: entry.portion && escapeCellText(entry.portion.label),
  };
  return DIARY_FIELDS.map(field => cells[field]);
}

export function createDiarySource({ store, clock }: ActionContext): CsvSource {
  return {
    columnNames: DIARY_FIELDS.map(field => DAYPLATE_COLUMNS[field][0]),
    partitionKeys: store.listPartitionKeys("diaryEntry"),
    listRows(date) {
      const dayEntries = store.listPartition("diaryEntry", date);
      return MEALS.flatMap(meal => selectMealEntries(dayEntries, meal)).map(entry => buildDiaryRow(entry, clock));
    },
  };
}

export function createWaterSource({ store, clock }: ActionContext): CsvSource {
  return {
    columnNames: ["Date", "Time", "Water (ml)"],
    partitionKeys: store.listPartitionKeys("waterEntry"),
    listRows: date =>
      [...store.listPartition("waterEntry", date)]
        .sort((left, right) => compareStrings(left.loggedAt, right.loggedAt))
        .map(({ loggedAt, ml }) => [date, getLocalTime(loggedAt, clock), ml]),
  };
}

/** One row per day on which a habit was done, grouped by habit. */
export function createHabitSource({ store }: ActionContext): CsvSource {
  return {
    columnNames: ["Date", "Habit"],
    partitionKeys: store.listPartitionKeys("habitCheck"),
    listRows: partitionKey =>
      store
        .listPartition("habitCheck", partitionKey)
        .filter(check => check.done)
        .sort((left, right) => compareStrings(left.date, right.date))
        .flatMap(({ habitId, date }) => {
          const habit = store.getRecord("habit", habitId);
          return habit && !habit.deleted ? [[date, escapeCellText(habit.name)]] : [];
        }),
  };
}
