import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import type { Product } from "@/shared/api";
import { useAccountSession } from "@/shared/context";
import { useItemCreation } from "./useItemCreation";

/**
 * Returns a function that opens the product editor above the current screen, which keeps its state. `onCreated` runs
 * when the user comes back having saved the product.
 */
export function useProductCreation(onCreated?: (product: Product) => void): (initialName?: string) => void {
  const { store } = useAccountSession();
  const createItem = useItemCreation();
  const pendingProductIdRef = useRef<string>(undefined);

  useFocusEffect(
    useCallback(() => {
      const productId = pendingProductIdRef.current;
      const product = productId === undefined ? undefined : store.getRecord("product", productId);
      if (product) {
        pendingProductIdRef.current = undefined;
        onCreated?.(product);
      }
    }, [onCreated, store]),
  );

  return initialName => {
    pendingProductIdRef.current = createItem("product", initialName) ?? pendingProductIdRef.current;
  };
}
