// `npm run library` writes both files.
import asset from "../../../../assets/library/library.db";
import { bytes, hash } from "../../../../assets/library/manifest.json";

export const BUNDLED_LIBRARY = { asset, bytes, hash };
