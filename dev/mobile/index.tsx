import "@expo/metro-runtime";
import "./browser-setup";
import { registerRootComponent } from "expo";

import { DevApp } from "./dev-app";

registerRootComponent(DevApp);
