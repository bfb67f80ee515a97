const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const RULES_NAME = "data_extraction_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

// From Android 12 these rules decide; before it, `allowBackup: false` does.
// A cable transfer to a new phone involves no cloud, and takes the databases.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join("\n")}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
  </device-transfer>
</data-extraction-rules>
`;

function pointAtRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults
  );
  application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
  return config;
}

async function writeRules(config) {
  const folder = join(
    config.modRequest.platformProjectRoot,
    "app/src/main/res/xml"
  );
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, `${RULES_NAME}.xml`), RULES);
  return config;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, pointAtRules), [
    "android",
    writeRules,
  ]);
