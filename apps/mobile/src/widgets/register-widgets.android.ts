import { androidStore } from "./write-widgets.android";

/** Call at the bundle's entry: Android starts the task without mounting the app. */
export const registerWidgets = (): void => androidStore()?.registerRedraw();
