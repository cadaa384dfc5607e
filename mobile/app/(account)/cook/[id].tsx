import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CookingScreen } from "@/features/cooking-mode";

export default function CookRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CookingScreen recipeId={id} />;
}
