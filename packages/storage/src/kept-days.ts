import { between, sql } from "drizzle-orm";
import { devotionLog } from "./schema";
import type { Storage } from "./storage";

const { localDate, occasion, utcOffsetMinutes } = devotionLog;

/**
 * One log for each run of consecutive kept dates, dated at its end, newest
 * first. SQLite makes the pass over years of logs, off the JavaScript thread:
 * within a run, a date less its position is constant.
 */
export async function listKeptRuns(storage: Storage) {
  const rows = await storage.read((db) =>
    db.values<[string, number, number, number]>(sql`
      with kept as (
        select ${localDate} as date,
          julianday(${localDate}) - row_number() over (order by ${localDate}) as run
        from ${devotionLog} group by ${localDate}
      ), runs as (
        select min(date) as first_date, max(date) as last_date, count(*) as days
        from kept group by run
      )
      select last_date, days,
        (select max(${utcOffsetMinutes}) from ${devotionLog} where ${localDate} = first_date),
        (select min(${utcOffsetMinutes}) from ${devotionLog} where ${localDate} = last_date)
      from runs order by last_date desc`)
  );
  return rows.map(([last, days, firstOffset, lastOffset]) => ({
    localDate: last,
    utcOffsetMinutes: lastOffset,
    days,
    firstOffset,
  }));
}

/** Both ends are included. */
export const listDevotionsBetween = (
  storage: Storage,
  { from, to }: { from: string; to: string }
) =>
  storage.read((db) =>
    db
      .select({ localDate, occasion })
      .from(devotionLog)
      .where(between(localDate, from, to))
  );
