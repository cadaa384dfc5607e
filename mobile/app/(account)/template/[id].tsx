import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TemplateScreen } from "@/widgets/library";

export default function TemplateRoute(): ReactElement {
  const { id, name, date, meal } = useLocalSearchParams<{ id: string; name?: string; date?: string; meal?: string }>();
  return <TemplateScreen id={id} name={name} date={date} mealParam={meal} />;
}
