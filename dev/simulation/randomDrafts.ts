import { LIMITS } from "@/shared/api";
import { RECORD_TYPES, type Draft, type DraftChange, type RecordsByType, type RecordType } from "@/shared/sync";
import type { Random } from "./random";

// Few dates and ids make devices edit and move the same records.
const DATES = ["2026-12-31", "2027-01-01", "2027-01-02"];
const SHARED_IDS = ["a", "b"];
const TIMESTAMP = "2027-01-01T12:00:00.000Z";
const WEIGHTED_TYPES: RecordType[] = [...RECORD_TYPES, "diaryEntry", "diaryEntry", "waterEntry", "waterEntry"];

export function isInvalidChange({ type, record }: DraftChange): boolean {
  return type === "waterEntry" && record.ml > LIMITS.maxWaterMl;
}

/** Returns a creation, edit, move or deletion of a record of any type. Some water entries are invalid. */
export function createRandomDraft(random: Random): DraftChange {
  const id = random.nextBoolean(0.6) ? random.pickItem(SHARED_IDS) : `id-${random.nextInteger(0, 1e9)}`;
  const deleted = random.nextBoolean(0.15);
  const date = random.pickItem(DATES);
  const amount = random.nextInteger(1, 900);
  const name = `Crème brûlée 🍮 ${amount}`;
  const nutrients = { kcal: amount / 7, protein: 1, fat: 0, carbs: 2.5 };
  const drafts: { [Type in RecordType]: Draft<RecordsByType[Type]> } = {
    preferences: {
      id: "preferences",
      deleted: false,
      unitSystem: random.pickItem(["metric", "imperial"] as const),
      healthSyncEnabled: random.nextBoolean(0.5),
    },
    goals: { id: date, deleted, kcal: 2000, proteinG: amount, fatG: 70, carbsG: 0, waterMl: 2000 },
    product: { id, deleted, name, kcal100: amount, protein100: 1, fat100: 0, carbs100: 2.5, source: "user" },
    recipe: { id, deleted, name, servings: 2, ingredients: [{ id, productId: id, grams: amount }] },
    template: { id, deleted, name, items: [{ id, itemType: "recipe", itemId: id, servings: 1.5 }] },
    diaryEntry: {
      id,
      deleted,
      date,
      meal: "lunch",
      itemType: "manual",
      nameSnapshot: name,
      ...nutrients,
      loggedAt: TIMESTAMP,
    },
    waterEntry: {
      id,
      deleted,
      date,
      ml: amount + (random.nextBoolean(0.25) ? LIMITS.maxWaterMl : 0),
      loggedAt: TIMESTAMP,
    },
    habit: { id, deleted, name, weekdays: [1, 3], archived: false, createdAt: TIMESTAMP },
    habitCheck: { id: `${id}:${date}`, deleted, habitId: id, date, done: random.nextBoolean(0.5) },
  };
  const type = random.pickItem(WEIGHTED_TYPES);
  return { type, record: drafts[type] } as DraftChange;
}
