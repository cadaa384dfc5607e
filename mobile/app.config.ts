import { cp } from "node:fs/promises";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import { withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

const APP_ID = "app.dayplate";
const LOGO_COLOR = "#F05A1A";
const NOTIFEE_MAVEN_REPOSITORY = path.join(require.resolve("@notifee/react-native/package.json"), "../android/libs");

const appConfig: ExpoConfig = {
  name: "Dayplate",
  slug: "dayplate",
  scheme: "dayplate",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: LOGO_COLOR,
    },
    permissions: [
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.health.WRITE_HYDRATION",
      "android.permission.health.WRITE_NUTRITION",
    ],
    // Expo's project template requests these, and the app needs none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    // Without `root`, expo-router takes src/app, which is the app layer and not the routes.
    ["expo-router", { root: "./app" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 112,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#000000" },
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-localization",
    [
      "@kingstinct/react-native-healthkit",
      {
        background: false,
        NSHealthUpdateUsageDescription: "Dayplate saves the calories, protein, fat, carbs and water you log to Health.",
        // The plugin always writes this key, although the app requests no read access.
        NSHealthShareUsageDescription: "Dayplate only adds your food and water to Health. It never reads your data.",
      },
    ],
    "react-native-health-connect",
    // Health Connect requires API level 26.
    ["expo-build-properties", { android: { minSdkVersion: 26, extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] } }],
  ],
};

/** Opens the server's `/share/*` links in the app. Both platforms verify such links only for an HTTPS host. */
const withShareLinks: ConfigPlugin = config => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith("https://")) {
    return config;
  }
  const { hostname } = new URL(apiUrl);
  const intentFilter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host: hostname, pathPrefix: "/share/" }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};

/** Installs the drawable `ic_notification`, the small icon of reminders. Android scales it for lower densities. */
const withNotificationIcon: ConfigPlugin = config =>
  withDangerousMod(config, [
    "android",
    async modConfig => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, "assets/notification-icon.png"),
        path.join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi/ic_notification.png"),
      );
      return modConfig;
    },
  ]);

export default withNotificationIcon(withShareLinks(appConfig));
