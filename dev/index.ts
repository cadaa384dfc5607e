import "@expo/metro-runtime";
import { registerApp } from "@/app/registerApp";
import { createBrowserServices } from "./browser/browserServices";

void createBrowserServices().then(registerApp);
