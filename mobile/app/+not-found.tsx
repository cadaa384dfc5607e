export { NotFoundScreen as default } from "@/app/layouts/fallbackScreens";
