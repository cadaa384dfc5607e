export { AuthLayout as default } from "@/app/layouts/AuthLayout";

export const unstable_settings = { anchor: "sign-in" };
