export { ProductScreen, RecipeScreen, TemplateScreen } from "./ui/itemScreens";
export { LibraryScreen } from "./ui/LibraryScreen";
