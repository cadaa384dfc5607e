export { convertEntryToFood, createEntryContent, isLoggableAmount } from "./model/entryContent";
export {
  calculateNutrients,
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
export { describeEnergyDensity, describeLibraryItem } from "./model/itemDescriptions";
export type { FoodItem, LibraryItem } from "./model/libraryItem";
export { createLibrarySearch, listOwnItems } from "./model/librarySearch";
export { storeReferenceProducts } from "./model/referenceProducts";
export { saveProduct, type ProductFields } from "./model/saveProduct";
export { filterLibraryItems } from "./model/search/filterLibraryItems";
export { getTemplateItemContent, listTemplateContents } from "./model/templateContents";
