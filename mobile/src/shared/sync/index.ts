export type * from "./records";
export { StorageWriteError, type RecordStore } from "./recordStoreTypes";
export type * from "./syncClientTypes";
