export { PrivacyScreen as default } from "@/widgets/settings";
