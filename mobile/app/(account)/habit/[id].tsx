import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { HabitDetailsScreen } from "@/widgets/habit-details";

export default function HabitRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HabitDetailsScreen key={id} habitId={id} />;
}
