export { startSyncClient, type SyncClientServices } from "./client/syncClient";
export { IMPORT_UPDATED_AT } from "./importTimestamp";
export * from "./records";
export { StorageWriteError, type RecordStore } from "./recordStoreTypes";
export { NewerFormatError } from "./store/accountStorage";
export { RECORD_TYPES } from "./store/recordLayouts";
export { openReplica } from "./store/replica";
export type { Replica } from "./store/replicaTypes";
export type * from "./syncClientTypes";
