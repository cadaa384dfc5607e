import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import type { Services } from "@/shared/services";
import { RootProviders } from "./RootProviders";
import { startRuntime } from "./runtime";

/** Starts the app on `services`. This is the one function that an entry point calls. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const runtime = startRuntime(services);

  registerRootComponent(function App(): ReactElement {
    return (
      <RootProviders runtime={runtime}>
        <ExpoRoot context={require.context("../../app")} />
      </RootProviders>
    );
  });
}
