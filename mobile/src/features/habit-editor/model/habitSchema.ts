import { z } from "zod";
import type { HabitValues } from "@/entities/habit";
import { LIMITS } from "@/shared/api";
import { i18n } from "@/shared/i18n";
import { createNameSchema } from "@/shared/lib/fieldSchemas";

export const habitSchema: z.ZodType<HabitValues, HabitValues> = z.object({
  name: createNameSchema(LIMITS.maxHabitNameLength),
  weekdays: z.array(z.number()).min(1, i18n.t("habits.daysRequired")),
  reminderTime: z.string().optional(),
});
