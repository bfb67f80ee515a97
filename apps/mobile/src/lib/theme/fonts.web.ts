import { Asset } from "expo-asset";
import { FACES } from "./faces";

// expo-font rewrites a style sheet for each face, which holds up start-up.
async function loadFaces(): Promise<void> {
  await Promise.all(
    Object.entries(FACES).map(async ([family, asset]) => {
      const face = new FontFace(
        family,
        `url("${Asset.fromModule(asset).uri}")`
      );
      document.fonts.add(await face.load());
    })
  );
}

let loading: Promise<void> | undefined;

export function loadFonts(): Promise<void> {
  loading ??= loadFaces();
  return loading;
}
