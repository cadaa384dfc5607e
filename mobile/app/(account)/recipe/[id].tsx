import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { RecipeScreen } from "@/widgets/library";

export default function RecipeRoute(): ReactElement {
  const { id, name } = useLocalSearchParams<{ id: string; name?: string }>();
  return <RecipeScreen id={id} name={name} />;
}
