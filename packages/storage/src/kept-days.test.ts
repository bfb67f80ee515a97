import initSqlite from "@sqlite.org/sqlite-wasm";
import { expect, it } from "vitest";
import { listDevotionsBetween, listKeptRuns } from "./kept-days";
import { aDevotionLog, openTestStorage, seed } from "./testing";

const sqlite = await initSqlite();

const LOGS = [
  ["2028-03-01", "evening", -300],
  ["2028-03-03", "morning", 0],
  ["2028-02-28", "morning", 60],
  ["2028-02-28", "evening", 120],
  ["2028-02-29", "evening", 600],
  ["2028-03-01", "morning", 0],
].map(([localDate, occasion, utcOffsetMinutes]) =>
  aDevotionLog({ localDate, occasion, utcOffsetMinutes })
);

it("finds each run of kept dates, with the offsets at its ends", async () => {
  const storage = await openTestStorage(sqlite);
  expect(await listKeptRuns(storage)).toEqual([]);
  await seed(storage, { logs: LOGS });
  expect(await listKeptRuns(storage)).toEqual([
    { localDate: "2028-03-03", utcOffsetMinutes: 0, days: 1, firstOffset: 0 },
    {
      localDate: "2028-03-01",
      utcOffsetMinutes: -300,
      days: 3,
      firstOffset: 120,
    },
  ]);
});

it("lists the devotions between two dates, both included", async () => {
  const storage = await openTestStorage(sqlite);
  await seed(storage, { logs: LOGS });
  expect(
    await listDevotionsBetween(storage, {
      from: "2028-02-29",
      to: "2028-03-01",
    })
  ).toEqual([
    { localDate: "2028-02-29", occasion: "evening" },
    { localDate: "2028-03-01", occasion: "evening" },
    { localDate: "2028-03-01", occasion: "morning" },
  ]);
});
