export { AccountSessionContext, useAccountSession, useRecords, useSyncStatus } from "./accountContext";
export { ClockProvider, useTimeOfDay, useToday } from "./ClockProvider";
export {
  ServicesContext,
  SessionManagerContext,
  useServices,
  useSessionManager,
  useSessionState,
} from "./runtimeContext";
