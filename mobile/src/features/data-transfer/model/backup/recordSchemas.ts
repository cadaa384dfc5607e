// The record schemas of `api/openapi.yaml`, with the rules that it states in prose. A test holds their limits equal.
import { z } from "zod";
import { MEALS } from "@/entities/diary";
import { LIMITS, type TemplateItem } from "@/shared/api";
import { DAYS_PER_WEEK } from "@/shared/lib/calendarDate";
import { formatTimestamp } from "@/shared/lib/localTime";
import { countCodePoints } from "@/shared/lib/text";
import type { RecordsByType, RecordType } from "@/shared/sync";

const MAX_ID_LENGTH = 128;
const MAX_REF_CODE_LENGTH = 120;
const MIN_REMINDER_INTERVAL_MINUTES = 30;
const MAX_REMINDER_INTERVAL_MINUTES = 720;
/** PostgreSQL has no year 0, and the app's date functions expect four significant digits. */
const YEAR_PATTERN = /^[1-9]/;

function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .min(minLength)
    .refine(text => text.length <= maxLength || countCodePoints(text) <= maxLength);
}

/** Accepts any RFC 3339 timestamp, since JSON tools rewrite them, and gives the one form that the server accepts. */
function createTimestampSchema(): z.ZodType<string> {
  const apiTimestamp = z.iso.datetime({ precision: 3 }).regex(YEAR_PATTERN);
  const convertedTimestamp = z
    .string()
    .transform(text => text.replace(" ", "T"))
    .pipe(z.iso.datetime({ offset: true }))
    .transform(text => formatTimestamp(Date.parse(text)))
    .pipe(apiTimestamp);
  return apiTimestamp.or(convertedTimestamp);
}

function isCompleteTemplateItem(item: TemplateItem): boolean {
  const requiredValues =
    item.itemType === "manual"
      ? [item.name, item.kcal, item.protein, item.fat, item.carbs]
      : [item.itemId, item.grams ?? item.servings];
  return !requiredValues.includes(undefined);
}

/** The schemas are built on demand, so that launching the app does not pay for them. */
export function createRecordSchemas(): { [Type in RecordType]: z.ZodType<RecordsByType[Type]> } {
  const id = createTextSchema(MAX_ID_LENGTH);
  const date = z.iso.date().regex(YEAR_PATTERN);
  const timestamp = createTimestampSchema();
  const timeOfDay = z.iso.time({ precision: -1 });
  const foodName = createTextSchema(LIMITS.maxFoodNameLength);
  const label = createTextSchema(LIMITS.maxPortionLabelLength);
  const grams = z.number().positive().max(LIMITS.maxGrams);
  const quantity = z.number().positive().max(LIMITS.maxPortionQuantity);
  const macroPer100G = z.number().min(0).max(LIMITS.maxMacroPer100G);
  const macroGoal = z.int().min(0).max(LIMITS.maxGoalMacroG);
  const macro = z.number().min(0).max(LIMITS.maxEntryMacro);
  const kcal = z.number().min(0).max(LIMITS.maxEntryKcal);
  const nutrients = z.object({ kcal, protein: macro, fat: macro, carbs: macro });
  const itemType = z.enum(["product", "recipe", "manual"]);
  const librarySource = z.enum(["user", "shared"]).optional();
  const weekdays = z
    .array(z.int().min(0).lt(DAYS_PER_WEEK))
    .min(1)
    .refine(days => new Set(days).size === days.length);
  const templateItem = nutrients
    .extend({ itemId: id, grams, servings: quantity, name: foodName })
    .partial()
    .extend({ id, itemType })
    .refine(isCompleteTemplateItem);
  const intervalMinutes = z.int().min(MIN_REMINDER_INTERVAL_MINUTES).max(MAX_REMINDER_INTERVAL_MINUTES);
  const record = z.object({ id, updatedAt: timestamp, deleted: z.boolean() });

  return {
    preferences: record.extend({
      id: z.literal("preferences"),
      unitSystem: z.enum(["metric", "imperial"]),
      healthSyncEnabled: z.boolean(),
      waterReminder: z.object({ startTime: timeOfDay, endTime: timeOfDay, intervalMinutes }).optional(),
    }),
    goals: record.extend({
      id: date,
      kcal: z.int().min(LIMITS.minGoalKcal).max(LIMITS.maxGoalKcal),
      proteinG: macroGoal,
      fatG: macroGoal,
      carbsG: macroGoal,
      waterMl: z.int().min(LIMITS.minGoalWaterMl).max(LIMITS.maxGoalWaterMl),
    }),
    product: record.extend({
      name: foodName,
      brand: createTextSchema(LIMITS.maxBrandLength, 0).optional(),
      kcal100: z.number().min(0).max(LIMITS.maxKcalPer100G),
      protein100: macroPer100G,
      fat100: macroPer100G,
      carbs100: macroPer100G,
      servingG: grams.optional(),
      source: z.enum(["user", "reference", "shared"]),
      refCode: createTextSchema(MAX_REF_CODE_LENGTH).optional(),
      portions: z.array(z.object({ label, grams })).max(LIMITS.maxPortionCount).optional(),
    }),
    recipe: record.extend({
      name: foodName,
      servings: z.int().min(LIMITS.minServings).max(LIMITS.maxServings),
      notes: createTextSchema(LIMITS.maxNotesLength, 0).optional(),
      cookedWeightG: z.number().positive().max(LIMITS.maxCookedWeightG).optional(),
      source: librarySource,
      ingredients: z.array(z.object({ id, productId: id, grams })).max(LIMITS.maxIngredientCount),
    }),
    template: record.extend({
      name: foodName,
      source: librarySource,
      items: z.array(templateItem).max(LIMITS.maxTemplateItemCount),
    }),
    diaryEntry: record
      .extend({
        ...nutrients.shape,
        date,
        meal: z.enum(MEALS),
        itemType,
        itemId: id.optional(),
        nameSnapshot: foodName,
        grams: grams.optional(),
        portion: z.object({ label, quantity }).optional(),
        loggedAt: timestamp,
        source: z.literal("import").optional(),
      })
      .refine(entry => entry.itemType === "manual" || entry.itemId !== undefined, { path: ["itemId"] })
      .refine(entry => entry.itemType === "manual" || entry.grams !== undefined, { path: ["grams"] }),
    waterEntry: record.extend({ date, ml: z.int().min(LIMITS.minWaterMl).max(LIMITS.maxWaterMl), loggedAt: timestamp }),
    habit: record.extend({
      name: createTextSchema(LIMITS.maxHabitNameLength),
      weekdays,
      previousSchedules: z
        .array(z.object({ endDate: date, weekdays }))
        .max(LIMITS.maxPreviousScheduleCount)
        .optional(),
      reminderTime: timeOfDay.optional(),
      archived: z.boolean(),
      createdAt: timestamp,
    }),
    habitCheck: record
      .extend({ habitId: id, date, done: z.boolean() })
      .refine(check => check.id === `${check.habitId}:${check.date}`, { path: ["id"] }),
  };
}
