import "./src/global.css";
import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { holdSplash } from "./src/lib/device/splash";
import { registerWidgets } from "./src/lib/device/widget-store/register-widgets";

holdSplash();
registerWidgets();
registerRootComponent(App);
