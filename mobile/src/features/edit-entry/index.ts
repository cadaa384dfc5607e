export { EntryRow } from "./ui/EntryRow";
