export type * from "./fileDialog";
export * from "./healthSink";
export type * from "./reminderScheduler";
export * from "./services";
