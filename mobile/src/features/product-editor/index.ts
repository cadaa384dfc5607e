export { ProductEditorScreen } from "./ui/ProductEditorScreen";
