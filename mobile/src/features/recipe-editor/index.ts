export { RecipeEditorScreen } from "./ui/RecipeEditorScreen";
