import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AppearanceProvider } from "@/entities/account/ui";
import { HealthSyncContext } from "@/features/health-sync";
import { ClockProvider, ServicesContext, SessionManagerContext } from "@/shared/context";
import type { Runtime } from "./runtime";

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

interface RootProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RootProviders({ runtime, children }: RootProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // A font that fails to load leaves the system font in its place.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={runtime.services}>
          <SessionManagerContext value={runtime.sessionManager}>
            <HealthSyncContext value={runtime.healthSync}>
              <ClockProvider>
                <AppearanceProvider>{children}</AppearanceProvider>
              </ClockProvider>
            </HealthSyncContext>
          </SessionManagerContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
