import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AddEntryScreen } from "@/features/add-entry";

export default function AddEntryRoute(): ReactElement {
  const { meal } = useLocalSearchParams<{ meal?: string }>();
  return <AddEntryScreen mealParam={meal} />;
}
