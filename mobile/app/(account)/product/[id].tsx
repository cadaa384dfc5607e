import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ProductEditorScreen } from "@/features/product-editor";

export default function ProductRoute(): ReactElement {
  const { id, name } = useLocalSearchParams<{ id: string; name?: string }>();
  return <ProductEditorScreen productId={id} initialName={name} />;
}
