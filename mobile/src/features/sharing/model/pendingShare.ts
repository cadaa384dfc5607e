import { getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect } from "react";
import { Linking } from "react-native";
import { useServices, useSessionManager } from "@/shared/context";
import { i18n } from "@/shared/i18n";
import { DEVICE_STORAGE_ID } from "@/shared/services";
import { showToast } from "@/shared/ui";
import { extractShareCode } from "./shareCode";

/** It is stored, because the user may leave the app to fetch a password or a reset code before signing in. */
const PENDING_CODE_KEY = "pendingShareCode";

export function openSharedItem(code: string): void {
  router.push({ pathname: "/share/[code]", params: { code } });
}

/** Remembers a share link that arrives while nobody is signed in. The router shows Sign in in its place. */
export function useCaptureShareLink(): void {
  const { storage } = useServices();
  const sessionManager = useSessionManager();

  useEffect(() => {
    function captureUrl(url: string | null): void {
      const code = extractShareCode(url ?? "");
      if (code && !sessionManager.state.getState().session) {
        storage.openInstance(DEVICE_STORAGE_ID).set(PENDING_CODE_KEY, code);
        showToast(i18n.t("sharing.signInFirst"));
      }
    }

    captureUrl(getLinkingURL());
    const subscription = Linking.addEventListener("url", event => captureUrl(event.url));
    return () => subscription.remove();
  }, [sessionManager, storage]);
}

/** Opens the remembered link once. Call it from the layout of the signed-in routes. */
export function useOpenPendingShare(): void {
  const { storage } = useServices();

  useEffect(() => {
    const deviceStorage = storage.openInstance(DEVICE_STORAGE_ID);
    const code = deviceStorage.getString(PENDING_CODE_KEY);
    if (code !== undefined) {
      deviceStorage.remove(PENDING_CODE_KEY);
      openSharedItem(code);
    }
  }, [storage]);
}
