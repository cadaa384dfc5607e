export { AddEntryScreen } from "./ui/AddEntryScreen";
