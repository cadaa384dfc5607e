import type { Product, WaterEntry } from "@/shared/api";
import type { Change, DraftChange, RecordStore } from "..";

export const TODAY = "2027-01-09";
export const YESTERDAY = "2027-01-08";
export const EARLIER = "2027-01-09T11:00:00.000Z";
export const NOW = "2027-01-09T12:00:00.000Z";
export const LATER = "2027-01-09T13:00:00.000Z";

export function createWater(id: string, fields: Partial<WaterEntry> = {}) {
  const record = { id, updatedAt: NOW, deleted: false, date: TODAY, ml: 250, loggedAt: NOW, ...fields };
  return { type: "waterEntry", record } satisfies Change;
}

export function createWaters(count: number) {
  return Array.from({ length: count }, (_, index) => createWater(`water-${index}`));
}

export function createProduct(id: string, fields: Partial<Product> = {}) {
  const nutrients = { kcal100: 370, protein100: 13, fat100: 7, carbs100: 60 };
  const record: Product = { id, updatedAt: NOW, deleted: false, name: "Oats", ...nutrients, source: "user", ...fields };
  return { type: "product", record } satisfies Change;
}

export function createBreakfast(id: string, nameSnapshot = "Porridge"): DraftChange {
  const nutrients = { kcal: 300, protein: 10, fat: 0, carbs: 50 };
  return {
    type: "diaryEntry",
    record: {
      id,
      deleted: false,
      date: TODAY,
      meal: "breakfast",
      itemType: "manual",
      nameSnapshot,
      ...nutrients,
      loggedAt: NOW,
    },
  };
}

export function listWaterIds(store: RecordStore, date = TODAY) {
  return store.listPartition("waterEntry", date).map(entry => entry.id);
}
