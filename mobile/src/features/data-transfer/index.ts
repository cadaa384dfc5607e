export { DataTransferScreen } from "./ui/DataTransferScreen";
