import { addDays } from "@devotional/almanac";
import { listDevotionDays } from "@devotional/storage";
import { aDevotionLog, seed } from "@devotional/storage/testing";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { LONDON, launch, press, resume, wait } from "@/test/launch";

const CHICAGO = "America/Chicago";
const MINUTE = 60_000;

const seen = (text) => screen.findByText(text);
const streak = () => screen.getByLabelText(/^Streak/).props["aria-label"];
const wordsOf = (region) =>
  within(screen.getByLabelText(region))
    .getAllByText(/./)
    .flatMap((text) => text.children.filter((each) => typeof each === "string"))
    .join(" ");
const stored = async (storage) =>
  (await listDevotionDays(storage))
    .map(({ localDate, occasion }) => `${localDate} ${occasion}`)
    .sort();

const mornings = (first, length) => (storage) =>
  seed(storage, {
    logs: Array.from({ length }, (_, day) =>
      aDevotionLog({ localDate: addDays(first, day) })
    ),
  });

async function keep(occasion) {
  await press(new RegExp(`^${occasion},`));
  await press("Mark complete");
  await press("Back to Today");
}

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

  it("offers last night's Evening until 03:00", async () => {
    await launch({ at: "2027-02-11T02:59Z" });
    expect(screen.getByText("Last night’s Evening")).toBeOnTheScreen();
    await wait(MINUTE);
    expect(screen.queryByText("Last night’s Evening")).toBeNull();
  });

  it("leads on to today's devotion from one left open until 03:00", async () => {
    const { storage } = await launch({ at: "2027-02-11T02:59Z" });
    await press(/^Last night’s Evening/);
    await wait(MINUTE);
    expect(screen.getByText(/A new day has begun/)).toBeOnTheScreen();
    expect(screen.queryByText("Mark complete")).toBeNull();

    await press("Open today’s Evening");
    await press("Mark complete");
    expect(await stored(storage)).toEqual(["2027-02-11 evening"]);
  });

  it("refuses a tap at 03:00 that comes before the screen has noticed", async () => {
    const { storage } = await launch({ at: "2027-02-11T02:59Z" });
    await press(/^Last night’s Evening/);
    jest.setSystemTime(new Date("2027-02-11T03:00Z"));
    await press("Mark complete");
    expect(await seen(/A new day has begun/)).toBeOnTheScreen();
    expect(await stored(storage)).toEqual([]);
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

  it("keeps a devotion that a flight east leaves dated tomorrow", async () => {
    await keepThreeDaysOfMay("Pacific/Auckland", "+12:00");
    await launch({ at: "2027-05-09T21:00-10:00", zone: "Pacific/Honolulu" });
    expect(streak()).toBe("Streak: 3 days");
  });
});

describe("Today", () => {
  it("turns over on return from the background", async () => {
    await launch();
    await keep("Morning");
    await keep("Evening");
    const passage = wordsOf("Passage of the day");
    expect(screen.getAllByText("Done")).toHaveLength(2);

    await resume({ at: "2027-01-07T06:00Z" });
    expect(screen.getByText(/7 January 2027/)).toBeOnTheScreen();
    expect(wordsOf("Passage of the day")).not.toBe(passage);
    expect(screen.queryByText("Done")).toBeNull();
    expect(screen.getAllByText(/^(Morning|Evening)$/)).toHaveLength(2);
    expect(streak()).toBe("Streak: 1 day");
  });

  it("begins the next Badí‘ day at sunset, and keeps the civil day's devotions", async () => {
    const { storage } = await launch({
      at: "2027-01-18T16:24Z",
      settings: LONDON,
    });
    expect(screen.getByText(/^1 Sulṭán from sunset/)).toBeOnTheScreen();
    const passage = wordsOf("Passage of the day");

    await wait(MINUTE);
    await wait(MINUTE);
    expect(screen.getByText(/^1 Sulṭán has begun/)).toBeOnTheScreen();
    expect(wordsOf("Passage of the day")).toBe(passage);
    await keep("Evening");
    expect(await stored(storage)).toEqual(["2027-01-18 evening"]);
  });

  it.each([
    ["2026-03-01", /Ayyám-i-Há 5, 182/],
    ["2026-03-20", /19 ‘Alá’ 182/],
    ["2026-03-21", /1 Bahá 183/],
  ])("heads %s with %s", async (date, name) => {
    await launch({ at: `${date}T09:00Z`, settings: LONDON });
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  });

  it("names Naw-Rúz on 21 March 2026", async () => {
    await launch({ at: "2026-03-21T09:00Z", settings: LONDON });
    expect(screen.getByRole("button", { name: "Naw-Rúz" })).toBeOnTheScreen();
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

  it.each([
    ["celebrates an ordinary full day", "2027-01-06", 1],
    ["ends the Martyrdom of the Báb with a still line", "2027-07-10", 0],
  ])("%s", async (_name, date, celebrations) => {
    await launch({ at: `${date}T12:00Z`, prepare: mornings(date, 1) });
    await press(/^Evening,/);
    await press("Mark complete");
    expect(await seen("Morning and evening, both kept.")).toBeOnTheScreen();
    expect(screen.queryAllByText("A full day")).toHaveLength(celebrations);
  });
});
