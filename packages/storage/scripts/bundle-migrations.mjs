// Metro cannot import .sql files, so the app gets them as one JSON list.
import { writeFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";

const scripts = readMigrationFiles({ migrationsFolder: "drizzle" }).map(
  ({ sql }) => sql.join("")
);
writeFileSync("src/migrations.json", `${JSON.stringify(scripts, null, 2)}\n`);
