export { createHttpClient, getProblemCode, isConnectionError } from "./httpClient";
export { LIMITS } from "./limits";
export type * from "./types";
