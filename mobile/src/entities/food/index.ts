export { findEntryItem, getCurrentAmount, getCurrentContent, hasDeletedItem } from "./model/currentContent";
export { convertEntryToFood, createEntryContent, isLoggableAmount } from "./model/entryContent";
export { findLibraryItem } from "./model/findLibraryItem";
export {
  calculateRecipeTotals,
  convertItemToFood,
  convertProductToFood,
  convertRecipeToFood,
  findFood,
  getDefaultAmount,
  REFERENCE_GRAMS,
  type Food,
  type LibraryLookup,
} from "./model/food";
export { getDisplayedFood } from "./model/foodReferences";
export { describeEnergyDensity, describeLibraryItem } from "./model/itemDescriptions";
export { appendNameSuffix } from "./model/itemNames";
export type { FoodItem, LibraryItem } from "./model/libraryItem";
export { createLibrarySearch } from "./model/librarySearch";
export { describeLoggingProblem, describeRecipeProblem, describeTemplateProblem } from "./model/loggingProblems";
export { calculateServingNutrients, getServingsRules } from "./model/recipes";
export { storeReferenceProducts } from "./model/referenceProducts";
export {
  saveProduct,
  saveRecipe,
  saveTemplate,
  type ProductFields,
  type RecipeFields,
  type TemplateFields,
} from "./model/saveItems";
export { filterLibraryItems } from "./model/search/filterLibraryItems";
export { listOwnItemsByName, prepareItemFilter } from "./model/sortedItems";
export { calculateTemplateTotals, getTemplateItemAmount, listTemplateContents } from "./model/templateContents";
export { convertEntryToTemplateItem, createTemplateItem } from "./model/templateItems";
export type { MealLine } from "./model/typed-meal/mealLine";
export { parseMealText } from "./model/typed-meal/parseMealText";
