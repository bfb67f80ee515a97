import { Asset } from "expo-asset";
import { lazy } from "react";

/** Split from the main bundle. Skia must have its WebAssembly before anything imports it. */
export const Drawings = {
  Dial: lazy(async () => {
    const { LoadSkiaWeb } = await import(
      "@shopify/react-native-skia/lib/module/web"
    );
    const { uri } = Asset.fromModule(
      require("canvaskit-wasm/bin/full/canvaskit.wasm")
    );
    await LoadSkiaWeb({ locateFile: () => uri });
    return { default: (await import("./dial/Dial")).Dial };
  }),
  Globe: lazy(async () => ({ default: (await import("./Globe")).Globe })),
};
