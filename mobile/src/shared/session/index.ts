export type * from "./accountSession";
export { createSessionManager, type SessionServices } from "./sessionManager";
