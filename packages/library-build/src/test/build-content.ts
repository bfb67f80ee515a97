import { findSourcesDir } from "../sources/source-files";

// biome-ignore lint/performance/noBarrelFile: tests take both of their helpers from here.
export { buildContent } from "../database/build-content";

/** For `describe.skipIf(!hasFullSources)`. */
export const hasFullSources = findSourcesDir() !== null;
