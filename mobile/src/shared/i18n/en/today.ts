export const today = {
  openCalendar: "{{month}}, open calendar",
  backToToday: "Back to today",
  kcalGoal: "of {{goal}}",
  kcalSummary: "{{eaten}} of {{goal}}",
  macroSummary: "{{macro}}: {{eaten}} of {{goal}}",
  emptyTitle: "Nothing logged yet",
  emptyMessage: "Add what you ate and your totals fill in.",
  addFood: "Add food",
  addFoodToMeal: "Add food to {{meal}}",
  mealActions: "{{meal}} actions",
  clearMeal: "Delete all entries",
} as const;
