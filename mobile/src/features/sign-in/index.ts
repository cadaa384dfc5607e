export { ResetPasswordScreen } from "./ui/ResetPasswordScreen";
export { SignInScreen } from "./ui/SignInScreen";
export { SignUpScreen } from "./ui/SignUpScreen";
