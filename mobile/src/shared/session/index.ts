export type * from "./accountSession";
