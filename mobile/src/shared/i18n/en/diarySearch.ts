export const diarySearch = {} as const;
