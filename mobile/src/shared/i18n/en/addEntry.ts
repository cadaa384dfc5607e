export const addEntry = {
  searchLabel: "Search foods, recipes, templates",
} as const;
