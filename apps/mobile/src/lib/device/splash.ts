import { hide, preventAutoHideAsync } from "expo-splash-screen";

/** Holds the splash until the theme is known, so that nothing flashes. */
export function holdSplash(): void {
  preventAutoHideAsync().catch(console.warn);
}

export const releaseSplash = (): void => hide();
