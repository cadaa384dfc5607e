export const LOGGED_AT = "2027-01-09T12:30:00.000Z";

export const FOOD_SAMPLES = {
  entryType: "diaryEntry",
  entryId: "entry-1",
  version: 7,
  timestampMs: Date.parse(LOGGED_AT),
  food: { name: "Toast", meal: "dinner" },
  samples: [
    { metric: "kcal", value: 100 },
    { metric: "protein", value: 4 },
    { metric: "fat", value: 1 },
    { metric: "carbs", value: 20 },
  ],
};

export const WATER_SAMPLES = {
  entryType: "waterEntry",
  entryId: "water-1",
  version: 8,
  timestampMs: Date.parse(LOGGED_AT),
  samples: [{ metric: "ml", value: 300 }],
};
