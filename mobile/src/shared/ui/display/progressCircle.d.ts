// The library's types cover only its circle with a built-in animation. `ProgressRing` animates the plain one.
declare module "react-native-progress/Circle" {
  export { Circle as ProgressCircle } from "react-native-progress";
}
