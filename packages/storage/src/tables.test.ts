import { readFileSync } from "node:fs";
import { getTableColumns, getTableName } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { DEFAULT_SETTINGS } from "./settings";
import { BACKED_UP, LEFT_OUT_TABLES, SETTINGS } from "./tables";
import { backupOf, contentsOf, restore, sqlite } from "./test/user-data";
import { openTestStorage } from "./testing";

const storage = await openTestStorage(sqlite, {
  file: readFileSync("fixtures/user-v2.sqlite"),
});
const namesFrom = async (query) =>
  (await storage.driver.run(query, [])).flat().sort();
const specs = Object.entries({ ...BACKED_UP, settings: SETTINGS });

describe("a backup follows the schema", () => {
  it("holds every table that is not named as left out", async () => {
    const named = [...specs.map(([, spec]) => spec.table), ...LEFT_OUT_TABLES];
    expect(
      await namesFrom("select name from sqlite_schema where type = 'table'")
    ).toEqual(named.map(getTableName).sort());
  });

  it.each(specs)(
    "brings to a new phone every column of %s that is not named as left out",
    async (name, { table, leftOut = [] }) => {
      const sent = await contentsOf(storage);
      const fresh = await openTestStorage(sqlite);
      await restore(fresh, JSON.stringify(sent));
      const arrived = (await contentsOf(fresh))[name];
      expect(arrived).toEqual(sent[name]);

      const fields = [...Object.keys([arrived].flat()[0]), ...leftOut];
      expect(
        await namesFrom(
          `select name from pragma_table_info('${getTableName(table)}')`
        )
      ).toEqual(
        fields.map((field) => getTableColumns(table)[field].name).sort()
      );
    }
  );

  it("gives a field that an older file lacks its default", async () => {
    const older = { ...JSON.parse(backupOf()), settings: { theme: "dark" } };
    expect(
      await restore(await openTestStorage(sqlite), JSON.stringify(older))
    ).toMatchObject({ theme: "dark", textSize: DEFAULT_SETTINGS.textSize });
  });
});
