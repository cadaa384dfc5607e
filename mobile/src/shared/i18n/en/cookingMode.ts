export const cookingMode = {} as const;
