export const water = {
  summary: "Water: {{total}} of {{goal}}, {{percent}}%",
  percent: "{{percent}}%",
  custom: "Custom",
  undoLast: "Undo last water",
  removed: "{{volume}} of water removed",
  addTitle: "Add water",
  amount: "Amount",
  entries: "Logged this day",
  deleteEntry: "Delete {{volume}} at {{time}}",
} as const;
