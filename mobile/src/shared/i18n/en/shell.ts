export const shell = {
  tabs: { today: "Today", library: "Library", habits: "Habits", settings: "Settings" },
  notFoundTitle: "This page doesn’t exist",
  notFoundMessage: "The link may be old or mistyped.",
  crashTitle: "Something went wrong",
  crashMessage: "Everything you’ve logged is still on this phone.",
} as const;
