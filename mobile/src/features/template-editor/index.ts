export { createTemplateFromMeal, type TemplateFields } from "./model/templateForm";
export { TemplateEditorScreen } from "./ui/TemplateEditorScreen";
