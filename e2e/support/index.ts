export { expect } from "@playwright/test";
export { pushChanges } from "@dev/scripts/apiClient";
export * from "./account";
export * from "./captureScreen";
export * from "./fixtures";
export * from "./inbox";
export * from "./records";
export * from "./time";
