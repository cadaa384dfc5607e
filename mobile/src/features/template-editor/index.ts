export { createTemplateFromMeal } from "./model/templateForm";
export { TemplateEditorScreen } from "./ui/TemplateEditorScreen";
