export { useCaptureShareLink, useOpenPendingShare } from "./model/pendingShare";
export { SharedItemScreen } from "./ui/SharedItemScreen";
export { SharedLinksButton } from "./ui/SharedLinksButton";
export { useShareSheet } from "./ui/useShareSheet";
