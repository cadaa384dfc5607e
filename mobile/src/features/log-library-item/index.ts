export { useLogSheet } from "./ui/useLogSheet";
