import "./src/global.css";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { App } from "./src/App";
import { connectEarly } from "./src/lib/db/user-database";
import { holdSplash } from "./src/lib/device/splash";
import { loadFonts } from "./src/lib/theme/fonts";
import { registerWidgets } from "./src/widgets/register-widgets";

// A browser must fetch the fonts and start the database's worker, so both begin before React does.
if (Platform.OS === "web") {
  connectEarly();
  loadFonts().catch(() => undefined);
}
holdSplash();
registerWidgets();
registerRootComponent(App);
