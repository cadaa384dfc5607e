export { AccountLayout as default } from "@/app/layouts/AccountLayout";

export const unstable_settings = { anchor: "(tabs)" };
