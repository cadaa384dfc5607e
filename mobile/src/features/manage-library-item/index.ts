export { useItemManagement } from "./ui/useItemManagement";
