export { DiarySearchScreen } from "./ui/DiarySearchScreen";
