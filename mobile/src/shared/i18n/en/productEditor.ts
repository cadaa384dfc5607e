export const productEditor = {
  newTitle: "New product",
  editTitle: "Edit product",
  brand: "Brand (optional)",
  nutrition: "Nutrition",
  basis: "Values are",
  per100G: "Per 100\u00a0g",
  perServing: "Per serving",
  servingSize: "Serving size",
  optionalServingSize: "Serving size (optional)",
  macroSumWarning: "Protein, fat and carbs add up to {{sum}} in 100\u00a0g. Check the label.",
  save: "Save product",
} as const;
