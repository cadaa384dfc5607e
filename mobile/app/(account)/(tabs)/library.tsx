import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LibraryScreen } from "@/widgets/library";

export default function LibraryRoute(): ReactElement {
  const { type } = useLocalSearchParams<{ type?: string }>();
  return <LibraryScreen typeParam={type} />;
}
