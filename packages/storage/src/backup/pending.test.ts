import { MS_PER_DAY } from "@devotional/almanac";
import { describe, expect, it } from "vitest";
import { readSettings } from "..";
import { aPhone } from "../test/user-data";
import { createBackup, isBackupDue, recordBackup } from ".";

describe("writing that is in no backup", () => {
  const isDueAfter = (phone, days) => {
    phone.clock.time += days * MS_PER_DAY;
    return isBackupDue(phone);
  };

  it("is noticed after 30 days, however often it was edited, until one is recorded", async () => {
    const phone = await aPhone();
    await phone.save("First");
    expect(await isDueAfter(phone, 29)).toBe(false);
    await phone.save("Second");
    const backup = await createBackup(phone);
    expect(await isDueAfter(phone, 2)).toBe(true);

    await phone.note("Written while the file was being saved");
    await recordBackup(phone, backup);
    expect(await isDueAfter(phone, 29)).toBe(false);
    expect(await isDueAfter(phone, 2)).toBe(true);
  });

  it("is still so after restoring another phone's file, whose own writing is not", async () => {
    const [a, b] = [await aPhone(), await aPhone()];
    await a.save("Mine", "mine");
    await b.save("Theirs", "theirs");
    await a.take(b);
    expect((await readSettings(a)).lastBackupAt).toBeNull();
    expect(await isDueAfter(a, 31)).toBe(true);
    await a.writer.remove("mine");
    expect(await isBackupDue(a)).toBe(false);
  });
});
