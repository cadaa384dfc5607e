import type { Meal } from "@/shared/api";
import type { IconName } from "@/shared/ui";

export const MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: "sunny-outline",
  lunch: "restaurant-outline",
  dinner: "moon-outline",
  snack: "cafe-outline",
};
