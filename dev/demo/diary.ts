import {
  calculateNutrients,
  convertProductToFood,
  convertRecipeToFood,
  getDefaultAmount,
  type Food,
  type LibraryLookup,
} from "@/entities/food/model/food";
import type { DiaryEntry, Meal, WaterEntry } from "@/shared/api";
import type { Amount } from "@/shared/lib/amount";
import { getWeekday, type CalendarDate } from "@/shared/lib/calendarDate";
import type { TimeOfDay } from "@/shared/lib/localTime";
import { RECIPES } from "./library";
import { PRODUCTS } from "./products";
import { buildDemoId, buildRecordFields } from "./recordFields";
import { WEEKLY_MENU, type MenuAmount } from "./weeklyMenu";

const MEAL_TIMES: [Meal, TimeOfDay][] = [
  ["breakfast", "08:00"],
  ["lunch", "12:30"],
  ["snack", "16:00"],
  ["dinner", "19:00"],
];
const WATER_ML_BY_TIME = { "07:15": 250, "10:00": 500, "12:45": 500, "16:30": 500, "20:00": 250 };

export interface DemoDay {
  date: CalendarDate;
  /** Entries planned for a later time are omitted. */
  endTime: TimeOfDay;
  getLoggedAt(time: TimeOfDay): string;
}

const productLookup = {
  getRecord: (_type: "product", id: string) => Object.values(PRODUCTS).find(product => product.id === id),
} as LibraryLookup;

function getFood(key: string): Food {
  return key in RECIPES
    ? convertRecipeToFood(RECIPES[key as keyof typeof RECIPES], productLookup)
    : convertProductToFood(PRODUCTS[key as keyof typeof PRODUCTS]);
}

function resolveAmount(food: Food, menuAmount: MenuAmount): Amount {
  if (typeof menuAmount !== "number") {
    return menuAmount;
  }
  const { grams, portion } = getDefaultAmount(food);
  return { grams: grams * menuAmount, portion: portion && { ...portion, quantity: menuAmount } };
}

export function buildDiaryEntries({ date, endTime, getLoggedAt }: DemoDay): DiaryEntry[] {
  return MEAL_TIMES.filter(([, time]) => time <= endTime).flatMap(([meal, time]) =>
    Object.entries(WEEKLY_MENU[getWeekday(date)]?.[meal] ?? {}).map(([key, menuAmount], index) => {
      const food = getFood(key);
      const amount = resolveAmount(food, menuAmount);
      return {
        ...buildRecordFields(buildDemoId(date, meal, index)),
        date,
        meal,
        itemType: food.type,
        itemId: food.id,
        nameSnapshot: food.name,
        ...amount,
        ...calculateNutrients(food, amount.grams),
        loggedAt: getLoggedAt(time),
      };
    }),
  );
}

export function buildWaterEntries({ date, endTime, getLoggedAt }: DemoDay): WaterEntry[] {
  return Object.entries(WATER_ML_BY_TIME)
    .filter(([time]) => time <= endTime)
    .map(([time, ml], index) => ({
      ...buildRecordFields(buildDemoId(date, "water", index)),
      date,
      ml,
      loggedAt: getLoggedAt(time),
    }));
}
