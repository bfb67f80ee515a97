import { listBooks, listText } from "../references/listing";
import { availableEdition } from "../sources/edition";
import { loadCorpus } from "../sources/load-corpus";
import { runCommand } from "./run-command";

await runCommand(() => {
  const corpus = loadCorpus(availableEdition());
  const targets = process.argv.slice(2).filter((word) => word !== "--");
  if (targets.length === 0) {
    throw new Error(
      `Name a book or a reference: npm run --silent library:read -- gleanings.5.2\n\n${listBooks(corpus)}`
    );
  }
  console.log(targets.map((target) => listText(corpus, target)).join("\n\n"));
});
