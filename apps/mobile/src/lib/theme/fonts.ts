import { loadAsync } from "expo-font";
import { FACES } from "./faces";

export const loadFonts = (): Promise<void> => loadAsync(FACES);
