import { FETCH_CACHE } from "../paths";
import { offerDownload } from "../sources/offer-download";
import { listDownloads } from "../sources/origins";

await offerDownload({
  dir: FETCH_CACHE,
  downloads: listDownloads(process.env.WRITINGS_MIRROR),
  env: process.env,
  input: process.stdin,
  output: process.stdout,
});
