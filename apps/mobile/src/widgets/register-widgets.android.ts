import { registerWidgetTaskHandler } from "react-native-android-widget";
import { redrawWidget } from "./write-widgets.android";

/** Call at the bundle's entry: Android starts the task without mounting the app. */
export function registerWidgets(): void {
  registerWidgetTaskHandler((task) => redrawWidget(task));
}
