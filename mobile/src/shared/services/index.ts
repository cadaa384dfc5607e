export type * from "./services";
