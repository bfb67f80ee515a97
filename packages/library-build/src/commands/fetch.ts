import { buildLibrary } from "../database/build-library";
import { FETCH_CACHE, LIBRARY_DIR } from "../paths";
import { downloadSources } from "../sources/download";
import { listDownloads, TERMS } from "../sources/origins";
import { runCommand } from "./run-command";

await runCommand(async () => {
  console.log(TERMS);
  await downloadSources({
    dir: FETCH_CACHE,
    downloads: listDownloads(process.env.WRITINGS_MIRROR),
    onProgress: console.log,
  }).catch((error: Error) => {
    throw new Error(
      `${error.message}\nThe library is unchanged. Run the command again to resume.`,
      { cause: error }
    );
  });
  // Build from what was just fetched, even if another folder is named.
  process.env.WRITINGS_DIR = FETCH_CACHE;
  console.log(await buildLibrary(LIBRARY_DIR, "full"));
});
