import { isAxiosError } from "axios";
import { millisecondsInHour, millisecondsInSecond } from "date-fns/constants";

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Returns an exponential delay, of which the second half is random so that devices do not retry together. */
export function getBackoffMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Returns the delay that the response's `Retry-After` header asks for, up to an hour, or 0 without one. */
export function getRetryAfterMs(error: unknown, nowMs: number): number {
  const header: unknown = isAxiosError(error) ? error.response?.headers["retry-after"] : undefined;
  if (typeof header !== "string") {
    return 0;
  }
  const delayMs = /^\d+$/.test(header) ? Number(header) * millisecondsInSecond : Date.parse(header) - nowMs;
  return delayMs > 0 ? Math.min(delayMs, millisecondsInHour) : 0;
}
