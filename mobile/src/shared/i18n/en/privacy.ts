export const privacy = {
  title: "Privacy",
  summary: "Dayplate has no ads, analytics or trackers, and gives your data to\u00a0no\u00a0one.",
  phone: {
    title: "On this phone",
    body: "Your diary, water, habits, library and goals, so that everything works offline. Signing out removes them.",
  },
  server: {
    title: "On Dayplate’s server",
    body: "A copy of the same data, linked to your account, with your email address and a one-way hash of your password. Deleting your account removes all of it. Only your account’s random ID is kept, for 90 days, so that your other devices know to erase their copy.",
  },
  health: {
    title: "In your health app",
    body: "If you turn on health sync, Dayplate writes calories, protein, fat, carbs and water there. It never reads anything. What it wrote stays until you delete the entry, or remove it in the health app.",
  },
  sharing: {
    title: "When you share",
    body: "Anyone with the link and an account sees that one item for 30 days, or until you revoke the link. They see nothing about you.",
  },
  foodData: {
    title: "Food data",
    body: "Nutrition values for built-in foods come from the U.S. Department of Agriculture (USDA). Searches never leave your phone.",
  },
} as const;
