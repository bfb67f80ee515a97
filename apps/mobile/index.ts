import "./src/global.css";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { App } from "./src/App";
import { connectEarly } from "./src/lib/db/user-database";
import { holdSplash } from "./src/lib/device/splash";
import { registerWidgets } from "./src/lib/device/widget-store/register-widgets";

// A browser must start a worker for the user database, so that begins before React does.
if (Platform.OS === "web") {
  connectEarly();
}
holdSplash();
registerWidgets();
registerRootComponent(App);
