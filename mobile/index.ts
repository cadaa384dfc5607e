import "@expo/metro-runtime";
import { createNativeServices } from "@/app/adapters/nativeServices";
import { registerApp } from "@/app/registerApp";

registerApp(createNativeServices());
