import { buildLibrary } from "../database/build-library";
import { LIBRARY_DIR } from "../paths";
import { availableEdition } from "../sources/edition";
import { runCommand } from "./run-command";

await runCommand(async () => {
  const edition = availableEdition();
  console.log(await buildLibrary(LIBRARY_DIR, edition));
  if (edition === "starter") {
    console.log("For the full library, run: npm run library:fetch");
  }
});
