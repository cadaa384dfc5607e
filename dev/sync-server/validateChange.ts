import { LIMITS } from "@/shared/api";
import { isObject } from "@/shared/lib/json";
import { RECORD_TYPES, type Change } from "@/shared/sync";

const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

function hasUnstorableText(value: unknown): boolean {
  if (typeof value === "string") {
    return /[\0\ud800-\udfff]/u.test(value);
  }
  return isObject(value) && Object.values(value).some(hasUnstorableText);
}

/**
 * Checks what all records share, and the range of a water entry so that tests have an invalid record that both servers
 * reject. Only the Go server validates the full schemas.
 */
export function validateChange({ type, record }: Change): string | undefined {
  if (!RECORD_TYPES.includes(type)) {
    return `type ${type} is unknown`;
  }
  if (!record.id || !TIMESTAMP_PATTERN.test(record.updatedAt) || typeof record.deleted !== "boolean") {
    return "id, updatedAt or deleted is missing or malformed";
  }
  if (hasUnstorableText(record)) {
    return "a text field contains NUL or a lone surrogate";
  }
  if (type === "waterEntry" && (record.ml < LIMITS.minWaterMl || record.ml > LIMITS.maxWaterMl)) {
    return `ml must be from ${LIMITS.minWaterMl} to ${LIMITS.maxWaterMl}`;
  }
  return undefined;
}
