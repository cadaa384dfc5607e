import type { UnitSystem } from "@/shared/api";

/** A display unit. Storage is always metric: `size` is the unit's grams or milliliters. */
export interface Unit {
  symbol: string;
  size: number;
}

export const WEIGHT_UNITS: Record<UnitSystem, Unit> = {
  metric: { symbol: "g", size: 1 },
  imperial: { symbol: "oz", size: 28.349523125 },
};

export const VOLUME_UNITS: Record<UnitSystem, Unit> = {
  metric: { symbol: "ml", size: 1 },
  imperial: { symbol: "fl\u00a0oz", size: 29.5735295625 },
};
