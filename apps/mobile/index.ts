import "./src/global.css";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { App } from "./src/App";
import { openContentEarly } from "./src/lib/db/content";
import { holdSplash } from "./src/lib/device/splash";
import { registerWidgets } from "./src/lib/device/widget-store/register-widgets";

// A browser reads the whole library into a worker, so that begins before React does.
if (Platform.OS === "web") {
  openContentEarly();
}
holdSplash();
registerWidgets();
registerRootComponent(App);
