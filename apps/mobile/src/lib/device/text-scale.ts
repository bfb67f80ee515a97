import { type TextStyle, useWindowDimensions } from "react-native";

export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A phone honours `maxFontSizeMultiplier` by itself. */
export const capStyle = (_largest: number): TextStyle | null => null;
