export type * from "./fileDialog";
export type * from "./reminderScheduler";
export * from "./services";
