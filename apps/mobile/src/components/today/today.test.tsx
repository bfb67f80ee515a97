import { screen } from "@testing-library/react-native";
import { keep, mornings, stored, streak, wordsOf } from "@/test/devotions";
import { LONDON, launch, press, resume, wait } from "@/test/launch";

const MINUTE = 60_000;
const OFFER = /Did you pray yesterday/;

const launchInChicago = (at) =>
  launch({
    at,
    zone: "America/Chicago",
    settings: {
      ...LONDON,
      lat: 41.85,
      lon: -87.65,
      tz: "America/Chicago",
      placeName: "Chicago",
    },
  });
const expectText = (text) =>
  expect(screen.getAllByText(text)).not.toHaveLength(0);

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
    expect(
      screen.getByText("1 Sulṭán from sunset, 16:26 in London")
    ).toBeOnTheScreen();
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
    expect(screen.getByRole("button", { name: /^Holy Day/ })).toHaveTextContent(
      /^Naw-RúzHoly Day and Feast of Bahá/
    );
  });
});

describe("the days that matter", () => {
  it("names a Feast a week ahead, on its eve and on its day", async () => {
    await launchInChicago("2027-04-01T09:00-05:00");
    expect(screen.queryByText(/Feast/)).toBeNull();
    await resume({ at: "2027-04-02T09:00-05:00" });
    expectText("Feast of Jalál in 7 days, on Friday");

    for (const [at, words] of [
      ["04-08T09:00", /^From sunset, 19:2\d$/],
      ["04-08T20:00", "Begun at sunset"],
      ["04-09T09:00", "Today, until sunset"],
      ["04-09T20:00", "Ended at sunset"],
    ]) {
      await resume({ at: `2027-${at}-05:00` });
      expect(screen.getByRole("button", { name: words })).toHaveTextContent(
        /^Feast of Jalál/
      );
    }
  });

  it.each([
    ["2027-02-27", "Ayyám-i-Há, day 2 of 4"],
    ["2027-04-23", "Riḍván, day 3 of 12"],
    ["2027-07-03", "Martyrdom of the Báb in 7 days; work suspended"],
    ["2027-04-22", "Feast of Jamál in 6 days; work suspended on 29 April"],
    [
      "2027-10-25",
      "Birth of the Báb in 5 days; work suspended on 30 October and 31 October",
    ],
    ["2101-03-21", "1 Bahá 258 B.E."],
  ])("on %s says %s", async (date, words) => {
    await launch({ at: `${date}T09:00Z` });
    expectText(words);
  });

  it("keeps a Holy Day by the clock where the sun does not set", async () => {
    const zone = "Europe/Oslo";
    await launch({
      at: "2027-07-09T17:00+02:00",
      zone,
      settings: {
        ...LONDON,
        lat: 69.65,
        lon: 18.96,
        tz: zone,
        placeName: "Tromsø",
      },
    });
    expectText("No sunset; 17 Raḥmat from 18:00 in Tromsø");
    expectText("Holy Day, from 18:00");
    for (const [at, words] of [
      ["07-09T18:00", "Holy Day, begun at 18:00"],
      ["07-10T17:00", "Holy Day, today, until 18:00"],
      ["07-10T23:00", "Holy Day, ended at 18:00"],
    ]) {
      await resume({ at: `2027-${at}+02:00` });
      expectText(words);
    }
  });

  it("follows the Fast from its eve, always to the next event", async () => {
    await launchInChicago("2027-02-28T21:30-06:00");
    expect(screen.queryByText(/of 19/)).toBeNull();
    for (const [at, words] of [
      ["03-01T09:00", /begins · day 1 of 19Sunrise tomorrow 06:2\dIn Chicago/],
      ["03-13T05:36", /day 12 of 19Sunrise 06:06In Chicago · 30 min to go/],
      [
        "03-13T12:00",
        /day 12 of 19Sunset 17:5\dIn Chicago · 5 h 5\d min to go/,
      ],
      [
        "03-13T21:30",
        /day 13 of 19Sunrise tomorrow 07:04In Chicago · 8 h 34 min/,
      ],
    ]) {
      await resume({ at: `2027-${at}-06:00` });
      expect(screen.getByRole("button", { name: /of 19/ })).toHaveTextContent(
        words
      );
    }
  });

  it("gives Ṭihrán's Fast, so labelled and with no countdown, until a place is set", async () => {
    await launch({ at: "2027-03-13T21:30Z" });
    expect(screen.getByRole("button", { name: /of 19/ })).toHaveTextContent(
      /Sunset \S+Ṭihrán time · then sunrise tomorrow \S+$/
    );
  });
});

describe("an empty yesterday", () => {
  const afterSixDays = () =>
    launch({ at: "2027-01-08T07:00Z", prepare: mornings("2027-01-01", 6) });

  it("can be recorded, with no mark of lateness, and the streak is whole", async () => {
    await afterSixDays();
    expect(streak()).toBe("Streak: 0 days");
    expectText("6 kept in all");

    await press(OFFER);
    await press(/^Morning,/);
    await press("Mark complete");
    expectText("Completed");
    await press("Back to that day");
    expect(screen.getByLabelText("Morning, Done")).toBeOnTheScreen();
    await press("Back");
    expect(streak()).toBe("Streak: 7 days");
  });

  it("is asked about once", async () => {
    await afterSixDays();
    await press("Dismiss");
    await launch({ at: "2027-01-08T09:00Z" });
    expect(screen.queryByText(OFFER)).toBeNull();
  });
});

describe("the record", () => {
  it.each([/^Streak/, /This month: 2 days kept/])(
    "leads from %s to the calendar",
    async (name) => {
      await launch({ prepare: mornings("2027-01-04", 2) });
      await press(name);
      expect(screen.getByRole("tab", { name: "Calendar" })).toBeSelected();
    }
  );

  it("shows no count and no beads when the streak is hidden", async () => {
    await launch({
      settings: { hideStreak: true },
      prepare: mornings("2027-01-01", 2),
    });
    expect(screen.queryByLabelText(/^Streak|days kept/)).toBeNull();
    expect(screen.queryByText(/in all$|^\d+ days?$/)).toBeNull();
  });
});
