import { millisecondsInMinute } from "date-fns/constants";
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { getCurrentDateTime, type TimeOfDay } from "@/shared/lib/localTime";
import { useRequiredContext } from "@/shared/lib/useRequiredContext";
import { useServices } from "./runtimeContext";

const TodayContext = createContext<CalendarDate | undefined>(undefined);
const TimeOfDayContext = createContext<TimeOfDay | undefined>(undefined);

/** Reads the clock at the start of each minute and whenever the app returns to the foreground. */
export function ClockProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, foregroundMonitor } = useServices();
  const [dateTime, setDateTime] = useState(() => getCurrentDateTime(clock));

  useEffect(() => {
    const readClock = (): void => setDateTime(getCurrentDateTime(clock));
    const timer = setTimeout(readClock, millisecondsInMinute - (clock.now() % millisecondsInMinute));
    const unsubscribe = foregroundMonitor.subscribe(readClock);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, foregroundMonitor, dateTime]);

  return (
    <TodayContext value={dateTime.date}>
      <TimeOfDayContext value={dateTime.time}>{children}</TimeOfDayContext>
    </TodayContext>
  );
}

export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, "TodayContext");
}

/** Returns the current wall-clock time. The caller renders again every minute. */
export function useTimeOfDay(): TimeOfDay {
  return useRequiredContext(TimeOfDayContext, "TimeOfDayContext");
}
