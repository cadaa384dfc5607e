export { PastEntrySearchScreen } from "./ui/PastEntrySearchScreen";
