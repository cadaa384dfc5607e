export { AmountSheet } from "./AmountSheet";
export { FoodResultList } from "./FoodResultList";
export { useProductCreation } from "./useProductCreation";
