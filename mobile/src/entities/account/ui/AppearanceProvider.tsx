import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useServices } from "@/shared/context";
import { useRequiredContext } from "@/shared/lib/useRequiredContext";
import { DEVICE_STORAGE_ID } from "@/shared/services";
import { StorageWriteError } from "@/shared/sync";
import { ColorSchemeContext } from "@/shared/ui";

export const APPEARANCES = ["system", "light", "dark"] as const;

const STORAGE_KEY = "appearance";

type Appearance = (typeof APPEARANCES)[number];

interface AppearanceSetting {
  appearance: Appearance;
  saveAppearance: (appearance: Appearance) => void;
}

const AppearanceContext = createContext<AppearanceSetting | undefined>(undefined);

/** Applies the theme preference. It belongs to the device, so it does not sync and survives sign-out. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage, setNativeColorScheme } = useServices();
  const [deviceStorage] = useState(() => storage.openInstance(DEVICE_STORAGE_ID));
  const [appearance, setAppearance] = useState(
    () => APPEARANCES.find(candidate => candidate === deviceStorage.getString(STORAGE_KEY)) ?? "system",
  );
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";

  useEffect(() => {
    setNativeColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance, setNativeColorScheme]);

  const setting = useMemo(
    (): AppearanceSetting => ({
      appearance,
      saveAppearance(newAppearance) {
        try {
          deviceStorage.set(STORAGE_KEY, newAppearance);
        } catch (cause) {
          throw new StorageWriteError(`Cannot store the appearance "${newAppearance}".`, { cause });
        }
        setAppearance(newAppearance);
      },
    }),
    [appearance, deviceStorage],
  );

  return (
    <AppearanceContext value={setting}>
      <ColorSchemeContext value={appearance === "system" ? systemColorScheme : appearance}>
        {children}
      </ColorSchemeContext>
    </AppearanceContext>
  );
}

export function useAppearance(): AppearanceSetting {
  return useRequiredContext(AppearanceContext, "AppearanceContext");
}
