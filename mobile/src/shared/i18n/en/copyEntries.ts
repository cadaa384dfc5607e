export const copyEntries = {
  copyMeal: "Copy meal to…",
  copyDay: "Copy whole day to…",
  copy: "Copy",
  copied: "{{name}} copied",
} as const;
