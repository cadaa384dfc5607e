import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import type { AndroidConfig } from "expo/config-plugins";
import { ROOT_DIRECTORY } from "./environment";
import { createExpoCommand } from "./expoCommand";

const API_HOST = "api.example.com";

/** The contents of the native project files after every config plugin has run. */
interface NativeConfig {
  ios: Record<"entitlements" | "infoPlist", Record<string, unknown>>;
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: { key?: string; value?: string }[];
  };
}

function introspectNativeConfig(): NativeConfig {
  const { executable, args, variables } = createExpoCommand(["config", "mobile", "--type", "introspect", "--json"], {
    EXPO_PUBLIC_API_URL: `https://${API_HOST}`,
  });
  const env = variables as NodeJS.ProcessEnv;
  return JSON.parse(execFileSync(executable, args, { cwd: ROOT_DIRECTORY, env, encoding: "utf8" }))._internal
    .modResults;
}

function checkIosConfig({ entitlements, infoPlist }: NativeConfig["ios"]): void {
  assert.deepEqual(entitlements, {
    "com.apple.developer.associated-domains": [`applinks:${API_HOST}`],
    "com.apple.developer.healthkit": true,
  });
  assert.match(String(infoPlist.NSHealthUpdateUsageDescription), /calories.*water/);
  assert.match(String(infoPlist.NSHealthShareUsageDescription), /never reads/);
  assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"dayplate"/);
}

function checkAndroidManifest({ manifest }: AndroidConfig.Manifest.AndroidManifest): void {
  const permissions = manifest["uses-permission"]?.filter(({ $ }) => $["tools:node"] !== "remove");
  // The list is exact, so a health read permission fails the check.
  assert.deepEqual(permissions?.map(({ $ }) => $["android:name"]).sort(), [
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.VIBRATE",
    "android.permission.health.WRITE_HYDRATION",
    "android.permission.health.WRITE_NUTRITION",
  ]);

  const application = manifest.application?.[0];
  assert.equal(application?.$["android:allowBackup"], "false");

  const intentFilters = application.activity?.[0]?.["intent-filter"] ?? [];
  assert.match(JSON.stringify(intentFilters), /"android:scheme":"dayplate"/);
  assert.match(JSON.stringify(intentFilters), /androidx\.health\.ACTION_SHOW_PERMISSIONS_RATIONALE/);
  assert.deepEqual(intentFilters.find(({ $ }) => $?.["android:autoVerify"] === "true")?.data, [
    { $: { "android:scheme": "https", "android:host": API_HOST, "android:pathPrefix": "/share/" } },
  ]);
}

function checkGradleProperties(properties: NativeConfig["android"]["gradleProperties"]): void {
  const valuesByKey = new Map(properties.map(({ key, value }) => [key, value]));
  assert.equal(valuesByKey.get("android.minSdkVersion"), "26");
  assert.match(String(valuesByKey.get("android.extraMavenRepos")), /@notifee\/react-native\/android\/libs/);
}

const { ios, android } = introspectNativeConfig();
checkIosConfig(ios);
checkAndroidManifest(android.manifest);
checkGradleProperties(android.gradleProperties);
console.log("The native configuration has the expected entitlements, usage strings, links and permissions.");
