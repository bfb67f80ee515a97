import { buildContent } from "../database/build-content";
import { parseYear, printYear } from "../plan/print-year";
import { writePlan } from "../plan/write-plan";
import { availableEdition } from "../sources/edition";
import { runCommand } from "./run-command";

// A reader such as `head` may stop before the year does.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") {
    throw error;
  }
});

await runCommand(async () => {
  const year = parseYear(process.argv.slice(2).filter((word) => word !== "--"));
  const db = await buildContent(availableEdition(), [writePlan]);
  console.log((await printYear(db, year)).join("\n"));
});
