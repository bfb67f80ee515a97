const { existsSync, readFileSync } = require("node:fs");
const { join } = require("node:path");

const MANIFEST = join(module.path, "../assets/library/manifest.json");

/** Throws unless the built library is the full edition. */
function refuseStarter(manifest = MANIFEST) {
  const edition = existsSync(manifest)
    ? JSON.parse(readFileSync(manifest, "utf8")).edition
    : undefined;
  if (edition !== "full") {
    throw new Error(
      `A phone release needs the full library, but ${edition ? "only the starter" : "none"} is built. Run \`npm run library:fetch\`, then build again.`
    );
  }
}

/**
 * Xcode and Gradle bundle with `expo export:embed`, unless `expo run` has
 * bundled for them beforehand. `expo export` makes no release.
 */
const RELEASE_COMMANDS = [
  /export:embed.* --dev[ =]false/,
  /run:ios.* --configuration[ =]release/i,
  /run:android.* --variant[ =]\w*release/i,
];

const isBundlingRelease = (argv = process.argv) =>
  RELEASE_COMMANDS.some((command) => command.test(argv.join(" ")));

module.exports = { isBundlingRelease, refuseStarter };
