export const food = {
  amount: "Amount",
  decreaseAmount: "Less",
  increaseAmount: "More",
  kcalPerWeight: "{{kcal}} per {{weight}}",
  recipe: "Recipe",
  template: "Template",
  itemCount_one: "{{count}}\u00a0item",
  itemCount_other: "{{count}}\u00a0items",
  createProduct: "Create product",
  noResultsTitle: "No matches",
  noResultsMessage: "Check the spelling, or add it as your own product.",
} as const;
