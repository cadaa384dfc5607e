export { listUsualEntries } from "./model/usualEntries";
export { PreviousMealChip } from "./ui/PreviousMealChip";
export { UsualFoodChips } from "./ui/UsualFoodChips";
