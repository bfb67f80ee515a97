import { holyDaysOf } from "@devotional/almanac";
import {
  readCitedText,
  readFeastReadings,
  readProgramme,
  textOf,
} from "@devotional/library";
import { createJournalWriter } from "@devotional/storage/journal";
import { screen } from "@testing-library/react-native";
import { content } from "@/lib/db/content";
import { passageOn } from "@/lib/db/day-plan";
import { stored } from "@/test/devotions";
import { LONDON, launch, press } from "@/test/launch";

const squash = (text) => text.replace(/\s/g, "");
const textIn = (node) =>
  typeof node === "string" ? node : node.children.map(textIn).join("");
const pageText = () => squash(textIn(screen.root));

describe("a day", () => {
  it.each(holyDaysOf(184))(
    "shows the programme for $name",
    async ({ date, name, workSuspended }) => {
      await launch({ link: `calendar/${date}` });
      for (const title of [name, "History", "Readings", "Reflection"]) {
        expect(
          await screen.findByRole("heading", { name: title })
        ).toBeVisible();
      }
      expect(
        screen.getByText(
          workSuspended ? /Work is suspended$/ : /Work is not suspended$/
        )
      ).toBeVisible();
    }
  );

  it("labels each time as Ṭihrán's until a location is set", async () => {
    await launch({ link: "calendar/2027-03-14" });
    expect(screen.getAllByText("in Ṭihrán")).toHaveLength(3);
    await launch({ link: "calendar/2027-03-14", settings: LONDON });
    expect(screen.queryByText(/Ṭihrán/)).toBeNull();
  });

  it("warns when the phone does not know the place's clock changes", async () => {
    await launch({
      link: "calendar/2027-03-14",
      settings: { ...LONDON, tz: "Europe/Unheard_Of" },
    });
    expect(
      screen.getByText("times use UTC+00:00 all year", { exact: false })
    ).toBeVisible();
  });

  it("holds its passage, devotions and entries, and a past one can be marked", async () => {
    await launch({
      link: "calendar/2027-01-04",
      prepare: (storage) =>
        Promise.all(
          ["2027-01-03", "2027-01-04"].map((localDate) =>
            createJournalWriter(storage).save({
              id: localDate,
              localDate,
              questionDayIndex: null,
              body: `Written on ${localDate}`,
            })
          )
        ),
    });
    expect(await screen.findByText("Written on 2027-01-04")).toBeVisible();
    expect(screen.queryByText("Written on 2027-01-03")).toBeNull();
    expect(pageText()).toContain(squash(textOf(passageOn("2027-01-04"))));
    await press(/^Evening/);
    await press(/^Mark/);
    await press("Close");
    expect(screen.getByRole("button", { name: "Evening, Done" })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Morning, Done" })).toBeNull();
  });

  it.each(["2027-05-23T20:00Z", "2027-06-01T20:00Z"])(
    "at %s logs a Holy Day's own Evening on its eve, and returns to its page",
    async (at) => {
      const { storage } = await launch({ link: "calendar/2027-05-24", at });
      await press(/^The evening before, .*Declaration of the Báb/);
      await press(/^Mark/);
      expect(await stored(storage)).toEqual(["2027-05-23 evening"]);
      await press("Back to that day");
      expect(
        screen.getByRole("heading", { name: "Declaration of the Báb" })
      ).toBeVisible();
    }
  );

  it("gives a Holy Day's hour on the user's clock", async () => {
    await launch({ link: "calendar/2027-07-10", zone: "America/Chicago" });
    expect(screen.getByText("Saturday 10 July, about 13:00")).toBeVisible();
  });

  it.each([
    [
      "2027-05-24",
      async () =>
        (await readProgramme(content, "declaration-of-the-bab")).readings,
    ],
    ["2027-04-09", () => readFeastReadings(content, 2)],
  ])(
    "%s shows each reading whole and no more, then the times",
    async (date, read) => {
      await launch({ link: `calendar/${date}` });
      await screen.findByRole("heading", { name: /^Readings/ });
      const expected = (await read()).map(
        ({ title, author, piece }) =>
          title + (piece ? textOf(piece) : "") + author
      );
      const positions = [...expected, "Day begins"].map((text) =>
        pageText().indexOf(squash(text))
      );
      expect(positions).not.toContain(-1);
      expect(positions).toEqual([...positions].sort((a, b) => a - b));
    }
  );

  it("of the Fast leads to its prayers, and cites the exemptions as the library does", async () => {
    await launch({ link: "calendar/2027-03-14" });
    const { citation, piece } = await readCitedText(content, "aqdas.note-31.1");
    expect(await screen.findByText(citation, { exact: false })).toBeVisible();
    expect(
      screen.queryAllByRole("button", { name: /^Exemptions/ })
    ).toHaveLength(piece ? 1 : 0);
    await press("Prayers for the Fast");
    expect(
      await screen.findByRole("heading", { name: "The Fast" })
    ).toBeVisible();
  });
});
