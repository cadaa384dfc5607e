export { expect } from "@playwright/test";
export { pushChanges, sendRequest } from "@dev/scripts/apiClient";
export * from "./account";
export * from "./captureScreen";
export type { Device } from "./device";
export * from "./fixtures";
export * from "./inbox";
export * from "./records";
export * from "./time";
