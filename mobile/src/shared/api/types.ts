import type { components } from "./schema.gen";

/** Every schema of `api/openapi.yaml`, by name. */
export type ApiSchemas = components["schemas"];

export type AuthResponse = ApiSchemas["AuthResponse"];
export type DiaryEntry = ApiSchemas["DiaryEntry"];
export type EntryPortion = ApiSchemas["EntryPortion"];
export type Goals = ApiSchemas["Goals"];
export type Habit = ApiSchemas["Habit"];
export type HabitCheck = ApiSchemas["HabitCheck"];
export type Meal = ApiSchemas["Meal"];
export type Portion = ApiSchemas["Portion"];
export type Preferences = ApiSchemas["Preferences"];
export type Problem = ApiSchemas["Problem"];
export type Product = ApiSchemas["Product"];
export type Recipe = ApiSchemas["Recipe"];
export type RecipeIngredient = ApiSchemas["RecipeIngredient"];
export type Template = ApiSchemas["Template"];
export type TemplateItem = ApiSchemas["TemplateItem"];
export type UnitSystem = Preferences["unitSystem"];
export type User = ApiSchemas["User"];
export type WaterEntry = ApiSchemas["WaterEntry"];
