export { CrashScreen as ErrorBoundary } from "@/app/layouts/fallbackScreens";
export { RootLayout as default } from "@/app/layouts/RootLayout";
