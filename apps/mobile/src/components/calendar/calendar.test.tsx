import { completeDevotion } from "@devotional/storage";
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

  it("returns to this month from another tab, but not from a day's page", async () => {
    await launch({ link: "calendar" });
    await press("Next month");
    await press(/^Sulṭán 2,/);
    await press("Back");
    expect(heading(/^Sulṭán/)).toBeVisible();
    await press(/^Today/, "tab");
    await press(/^Calendar/, "tab");
    expect(screen.getByRole("button", { name: /, today$/ })).toBeVisible();
  });

  it("lists what is coming before the Holy Days that are past", async () => {
    await launch({ link: "calendar", at: "2027-01-09T12:00Z" });
    const [first] = screen.getAllByRole("button", {
      name: /^(Feast of|Naw-Rúz)/,
    });
    expect(first).toHaveTextContent(/^Feast of Sulṭán.*In 10 days/);
  });

  it("marks kept and full days, unless the streak is hidden", async () => {
    const marked = () =>
      screen
        .queryAllByLabelText(/, (Kept|Full day)$/)
        .map(({ props }) => props.accessibilityLabel);
    await launch({
      link: "calendar",
      prepare: (storage) =>
        Promise.all(
          [
            ["2027-01-02", "evening"],
            ["2027-01-04", "morning"],
            ["2027-01-04", "evening"],
          ].map(([localDate, occasion]) =>
            completeDevotion(storage, {
              localDate,
              occasion,
              utcOffsetMinutes: 0,
            })
          )
        ),
    });
    expect(marked()).toEqual([
      "Sharaf 3, Sat 2 Jan, Kept",
      "Sharaf 5, Mon 4 Jan, Full day",
    ]);
    await launch({ link: "calendar", settings: { hideStreak: true } });
    expect(marked()).toEqual([]);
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
