import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ProductScreen } from "@/widgets/library";

export default function ProductRoute(): ReactElement {
  const { id, name } = useLocalSearchParams<{ id: string; name?: string }>();
  return <ProductScreen id={id} name={name} />;
}
