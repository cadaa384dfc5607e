export { useSyncToasts } from "./model/useSyncToasts";
export { ConnectionIndicator } from "./ui/ConnectionIndicator";
export { FirstPullNotice } from "./ui/FirstPullNotice";
export { SyncRow } from "./ui/SyncRow";
export { SyncScreen } from "./ui/SyncScreen";
