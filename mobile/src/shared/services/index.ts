export type * from "./fileDialog";
export * from "./services";
