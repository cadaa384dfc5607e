import { getCalendars } from "expo-localization";
import type { Clock } from "@/shared/lib/localTime";

/** Reading the zone calls native code, so a loop over many records reuses the value for this long. */
const TIME_ZONE_CACHE_MS = 1000;

export function createDeviceClock(): Clock {
  let timeZone = "UTC";
  let readAtMs = -Infinity;
  return {
    now: () => Date.now(),
    getTimeZone() {
      if (Math.abs(Date.now() - readAtMs) >= TIME_ZONE_CACHE_MS) {
        timeZone = getCalendars()[0].timeZone ?? timeZone;
        readAtMs = Date.now();
      }
      return timeZone;
    },
  };
}
