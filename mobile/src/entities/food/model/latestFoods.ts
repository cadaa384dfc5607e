import { compareStrings } from "@/shared/lib/text";
import type { RecordStore } from "@/shared/sync";
import type { FoodItem } from "./libraryItem";

const LATEST_FOOD_COUNT = 20;

/** Returns the foods of `types` that were saved last, including the reference foods that have been used. */
export function listLatestFoods(store: RecordStore, types: readonly FoodItem["type"][]): FoodItem[] {
  return types
    .flatMap(type => store.listRecords(type).map(record => ({ type, record })))
    .sort((left, right) => compareStrings(right.record.updatedAt, left.record.updatedAt))
    .slice(0, LATEST_FOOD_COUNT) as FoodItem[];
}
