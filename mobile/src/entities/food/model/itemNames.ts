import { LIMITS } from "@/shared/api";
import { countCodePoints, truncateText } from "@/shared/lib/text";

/** Appends `suffix` after a space, and shortens `name` as far as the server's length limit requires. */
export function appendNameSuffix(name: string, suffix: string): string {
  return `${truncateText(name, LIMITS.maxFoodNameLength - countCodePoints(suffix) - 1)} ${suffix}`;
}
