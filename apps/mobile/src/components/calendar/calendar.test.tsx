import { holyDaysOf } from "@devotional/almanac";
import { screen } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { LONDON, launch, press, resume } from "@/test/launch";

jest.mock("expo-print", () => ({
  printAsync: jest.fn(() => Promise.resolve()),
}));

const heading = (name) => screen.getByRole("heading", { name });
const failure = (code) => Object.assign(new Error(code), { code });

describe("the Calendar", () => {
  it("follows today into a new month, until the user moves", async () => {
    await launch({ link: "calendar" });
    await resume({ at: "2027-01-19T07:00Z" });
    expect(
      screen.getByRole("button", { name: /^Sulṭán 1, .*today$/ })
    ).toBeVisible();
    await press("Next year");
    await press("Previous month");
    expect(
      screen.getByRole("button", { name: /^Sharaf 1, Fri 31 Dec/ })
    ).toBeVisible();
    await press("Back to today");
    expect(heading("183 B.E.")).toBeVisible();
    expect(heading(/^Sulṭán/)).toBeVisible();
  });

  it.each(["1970-01-01", "2200-01-01"])(
    "opens when a wrong clock says %s, and says that the dates are computed",
    async (date) => {
      await launch({ link: "calendar", at: `${date}T12:00Z` });
      expect(screen.getByRole("button", { name: /, today$/ })).toBeVisible();
      expect(screen.getByText(/^Computed/)).toBeVisible();
    }
  );

  it.each([
    "calendar/2027-02-30",
    "calendar/soon",
    "print/next",
    "print/99999",
  ])("explains the bad link %s", async (link) => {
    await launch({ link });
    expect(heading(/The calendar has no such/)).toBeVisible();
  });
});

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
});

describe("printing on a phone", () => {
  it("sends the chosen year, with the place's name as text", async () => {
    await launch({
      link: "print/183",
      settings: { ...LONDON, placeName: "<b>Home</b>" },
    });
    await press("Next year");
    await press("Print this year");
    const [[{ html }]] = printAsync.mock.calls;
    expect(html).toContain("Badí‘ Calendar 184 B.E.");
    expect(html).toContain("&lt;b&gt;Home&lt;/b&gt;");
  });

  it("says nothing when cancelled, and reports a failure", async () => {
    jest.spyOn(console, "warn").mockReturnValueOnce();
    await launch({ link: "print/183" });
    printAsync.mockRejectedValueOnce(failure("ERR_PRINT_INCOMPLETE"));
    await press("Print this year");
    expect(screen.queryByText(/Could not print/)).toBeNull();
    printAsync.mockRejectedValueOnce(failure("ERR_PDF_NOT_RENDERED"));
    await press("Print this year");
    expect(await screen.findByText(/Could not print/)).toBeVisible();
  });
});
