import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactElement } from "react";
import { useCaptureShareLink } from "@/features/sharing";
import { useSessionState } from "@/shared/context";
import { ToastHost, useActiveColorScheme, useColors } from "@/shared/ui";

export function RootLayout(): ReactElement {
  const { session } = useSessionState();
  const { background } = useColors();
  const isDark = useActiveColorScheme() === "dark";
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background, card: background } }),
    [background, isDark],
  );
  useCaptureShareLink();

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={session !== undefined}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={session === undefined}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
