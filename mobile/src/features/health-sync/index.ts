export { HealthSyncContext, startHealthSync, type HealthSync } from "./model/healthSync";
export { HealthSettings } from "./ui/HealthSettings";
