import { completeDevotion, readDevotionLogsOn } from "@devotional/storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { keep, mornings, stored, streak, wordsOf } from "@/test/devotions";
import { launch, press, resume, wait } from "@/test/launch";

const CHICAGO = "America/Chicago";
const MINUTE = 60_000;

const seen = (text) => screen.findByText(text);
async function keepMorningAt(at, zone) {
  await resume({ at, zone });
  await keep("Morning");
}

async function keepThreeDaysOfMay(zone, offset) {
  await launch({ at: `2027-05-08T07:00${offset}`, zone });
  await keep("Morning");
  await keepMorningAt(`2027-05-09T07:00${offset}`);
  await keepMorningAt(`2027-05-10T07:00${offset}`);
}

describe("when the clocks change", () => {
  it("takes a day of 25 hours as one full day", async () => {
    const { storage } = await launch({
      at: "2027-11-06T07:00-05:00",
      zone: CHICAGO,
    });
    await keep("Morning");
    await keepMorningAt("2027-11-07T00:30-05:00");
    await resume({ at: "2027-11-07T23:45-06:00" });
    await keep("Evening");

    expect(await stored(storage)).toEqual([
      "2027-11-06 morning",
      "2027-11-07 evening",
      "2027-11-07 morning",
    ]);
    expect(screen.getByLabelText(/2 days kept, 1 full/)).toBeOnTheScreen();
    expect(streak()).toBe("Streak: 2 days");
  });

  it("neither skips nor repeats a devotion round a day of 23 hours", async () => {
    const readingAt = async (at, title) => {
      await resume({ at });
      expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
      await press(/^Morning,/);
      const reading = wordsOf("Reading");
      await press("Close");
      return reading;
    };
    await launch({ at: "2027-03-12T12:00-06:00", zone: CHICAGO });
    const atNight = [
      await readingAt("2027-03-13T00:30-06:00", "12 ‘Alá’ 183 B.E."),
      await readingAt("2027-03-14T00:30-06:00", "13 ‘Alá’ 183 B.E."),
      await readingAt("2027-03-15T00:30-05:00", "14 ‘Alá’ 183 B.E."),
    ];
    const atNoon = [
      await readingAt("2027-03-13T12:00-06:00", "12 ‘Alá’ 183 B.E."),
      await readingAt("2027-03-14T12:00-05:00", "13 ‘Alá’ 183 B.E."),
      await readingAt("2027-03-15T12:00-05:00", "14 ‘Alá’ 183 B.E."),
    ];
    expect(new Set(atNight).size).toBe(3);
    expect(atNight).toEqual(atNoon);
  });
});

describe("past midnight", () => {
  it("counts for the date that was opened, and keeps its text", async () => {
    const { storage } = await launch({
      at: "2027-02-10T23:55Z",
      prepare: mornings("2027-02-05", 5),
    });
    expect(streak()).toBe("Streak: 5 days");
    await press(/^Evening,/);
    const text = () => ["Quote", "Reading", "Prayer"].map(wordsOf);
    const before = text();

    await wait(15 * MINUTE);
    await press("Mark complete");
    expect(await seen("Completed at 00:10")).toBeOnTheScreen();
    expect(text()).toEqual(before);
    expect(await stored(storage)).toContain("2027-02-10 evening");
    await press("Back to Today");
    expect(streak()).toBe("Streak: 6 days");
  });

  it("holds the streak and leads with last night's Evening until 03:00", async () => {
    await launch({
      at: "2027-03-20T02:59Z",
      prepare: mornings("2027-03-17", 2),
    });
    expect(streak()).toBe("Streak: 2 days");
    expect(
      screen
        .getAllByLabelText(/\d\smin$/)
        .map(({ props }) => props.accessibilityLabel.split(", "))
        .map((parts) => [parts[0], parts.at(-2)])
    ).toEqual([
      ["Last night’s Evening", "Friday"],
      ["Morning", "06:00"],
      ["Evening", "Later"],
    ]);

    await wait(MINUTE);
    expect(screen.queryByText("Last night’s Evening")).toBeNull();
    expect(streak()).toBe("Streak: 0 days");
  });

  it.each([
    ["devotion/evening", "2027-02-10 evening"],
    ["devotion/evening?date=9999-12-31", "2027-02-10 evening"],
    ["devotion/morning", "2027-02-11 morning"],
  ])("takes a link to %s as %s", async (link, log) => {
    const { storage } = await launch({ at: "2027-02-11T00:40Z", link });
    await press("Mark complete");
    expect(await stored(storage)).toEqual([log]);
  });

  it("records one left open past 03:00 for its own date", async () => {
    const { storage } = await launch({ at: "2027-02-11T02:59Z" });
    await press(/^Last night’s Evening/);
    await wait(MINUTE);
    await press("Mark complete");
    expect(await stored(storage)).toEqual(["2027-02-10 evening"]);
  });
});

describe("travelling", () => {
  it.each([
    ["Australia/Sydney", "+10:00", "Streak: 4 days"],
    ["America/Los_Angeles", "-07:00", "Streak: 1 day"],
  ])("from Los Angeles on 10 May to %s on the 12th", async (zone, utc, end) => {
    await keepThreeDaysOfMay("America/Los_Angeles", "-07:00");
    await keepMorningAt(`2027-05-12T09:00${utc}`, zone);
    expect(streak()).toBe(end);
  });

  it("from New York on 10 May to Bangkok on the 12th", async () => {
    await keepThreeDaysOfMay("America/New_York", "-04:00");
    await resume({ at: "2027-05-12T09:00+07:00", zone: "Asia/Bangkok" });
    expect(streak()).toBe("Streak: 3 days");
    await keep("Morning");
    expect(streak()).toBe("Streak: 4 days");
  });

  it("bridges the lost date when the last day at home is recorded on arrival", async () => {
    await launch({ at: "2027-05-09T07:00-04:00", zone: "America/New_York" });
    await keep("Morning");
    const arrival = { at: "2027-05-12T09:00+07:00", zone: "Asia/Bangkok" };
    await launch({ ...arrival, link: "devotion/morning?date=2027-05-10" });
    await press("Mark complete");
    expect(await seen("Completed")).toBeOnTheScreen();
    await press("Close");
    expect(streak()).toBe("Streak: 2 days");
  });

  it("keeps a devotion that crossing the date line leaves dated tomorrow", async () => {
    await keepThreeDaysOfMay("Pacific/Auckland", "+12:00");
    await launch({ at: "2027-05-09T21:00-10:00", zone: "Pacific/Honolulu" });
    expect(streak()).toBe("Streak: 3 days");
  });
});

describe("completing", () => {
  it("keeps the screen after a failed write, and can be tried again", async () => {
    const warn = jest.spyOn(console, "warn").mockReturnValue();
    const { storage, driver } = await launch();
    await press(/^Morning,/);
    driver.failNextWrite();
    await press("Mark complete");
    expect(await seen(/Could not save this devotion/)).toBeOnTheScreen();
    expect(impactAsync).not.toHaveBeenCalled();
    expect(await stored(storage)).toEqual([]);

    await press("Mark complete");
    expect(await stored(storage)).toEqual(["2027-01-06 morning"]);
    warn.mockRestore();
  });

  it("takes a double tap as one", async () => {
    const { storage } = await launch();
    await press(/^Morning,/);
    const complete = screen.getByRole("button", { name: "Mark complete" });
    fireEvent.press(complete);
    fireEvent.press(complete);
    await wait(100);
    expect(await stored(storage)).toEqual(["2027-01-06 morning"]);
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/both kept|Could not save/)).toBeNull();
  });

  it("can be undone, and completed again", async () => {
    const { storage } = await launch({ at: "2027-01-06T06:20Z" });
    await press(/^Evening,/);
    await press("Mark complete");
    await press("Undo");
    expect(await stored(storage)).toEqual([]);
    await press("Close");
    expect(streak()).toBe("Streak: 0 days");
    await keep("Evening");
    expect(streak()).toBe("Streak: 1 day");
  });

  it.each([
    ["celebrates an ordinary full day", "2027-01-06", 1],
    ["is still on the night of the Ascension", "2027-05-28", 0],
    ["is still at noon on the Martyrdom of the Báb", "2027-07-10", 0],
  ])("%s, with no toast", async (_name, date, celebrations) => {
    await launch({ at: `${date}T12:00Z`, prepare: mornings(date, 1) });
    await press(/^Evening,/);
    await press("Mark complete");
    expect(await seen("Morning and evening, both kept.")).toBeOnTheScreen();
    expect(screen.queryAllByText("A full day")).toHaveLength(celebrations);
    expect(screen.queryByText(/devotion complete/)).toBeNull();
  });
});

describe("another day's devotion", () => {
  const texts = () => ["Quote", "Reading", "Prayer"].map(wordsOf);

  it("can be read ahead, but not completed", async () => {
    await launch({ link: "devotion/evening?date=2027-05-23" });
    expect(screen.getByText("Declaration of the Báb")).toBeOnTheScreen();
    expect(
      screen.getByText(/marked complete from Sunday 23 May/)
    ).toBeOnTheScreen();
    expect(screen.queryByText("Mark complete")).toBeNull();
  });

  it("shows what was prayed though the plan differs, and holds it through an undo", async () => {
    const { storage } = await launch();
    await press(/^Morning,/);
    const prayed = texts();
    await press("Mark complete");
    const [log] = await readDevotionLogsOn(storage, "2027-01-06");

    const link = "devotion/morning?date=2026-11-02";
    await launch({ link });
    expect(texts()).not.toEqual(prayed);
    await completeDevotion(storage, { ...log, localDate: "2026-11-02" });
    await launch({ link });
    expect(texts()).toEqual(prayed);
    await press("Undo");
    expect(texts()).toEqual(prayed);
  });

  it("falls back on the plan where this edition lacks what was prayed", async () => {
    const link = "devotion/morning?date=2027-01-05";
    const { storage } = await launch({ link });
    const planned = texts();
    const absent = "no-such-book.1.1";
    await completeDevotion(storage, {
      localDate: "2027-01-05",
      occasion: "morning",
      utcOffsetMinutes: 0,
      texts: {
        passage: absent,
        quote: absent,
        reading: absent,
        prayer: absent,
      },
    });
    await launch({ link });
    expect(texts()).toEqual(planned);
  });
});
