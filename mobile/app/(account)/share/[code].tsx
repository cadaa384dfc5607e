import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SharedItemScreen } from "@/features/sharing";

export default function SharedItemRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <SharedItemScreen key={code} code={code} />;
}
