export { useCopySheets } from "./ui/useCopySheets";
