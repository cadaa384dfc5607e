export const templateEditor = {} as const;
