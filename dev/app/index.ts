import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { suppressNativeDriverWarning } from "./console-filter";
import { DevRoot } from "./DevRoot";

suppressNativeDriverWarning();
registerRootComponent(DevRoot);
