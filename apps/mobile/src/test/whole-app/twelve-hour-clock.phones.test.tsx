import { screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { LONDON, launch, press, resume } from "@/test/launch";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

const IN_THE_FAST = "2027-03-20T07:00Z";
const WITHOUT_AM_OR_PM = /\d:\d\d(?!\s[AP]M)/;

const setClock = (hours) =>
  getCalendars.mockReturnValue([
    { timeZone: LONDON.tz, uses24hourClock: hours === 24 },
  ]);

beforeEach(() => setClock(12));

it.each([
  ["Today", undefined, "Sunset 6:14 PM"],
  ["the obligatory prayer", "qiblih/prayers", /12:08 PM/],
  ["Settings", "settings", "At 6:00 PM on the eve"],
  ["a day", "calendar/2027-03-02", "At 6:00 PM on the eve"],
  ["the printed year", "print/183", /6:14 PM/],
])("%s shows every time with AM or PM", async (_screen, link, example) => {
  await launch({ at: IN_THE_FAST, settings: LONDON, link });
  expect(screen.getByText(example)).toBeOnTheScreen();
  expect(screen.queryByText(WITHOUT_AM_OR_PM)).toBeNull();
});

it("gives Today's sunrise with AM before dawn", async () => {
  await launch({ at: "2027-03-20T05:00Z", settings: LONDON });
  expect(screen.getByText(/Sunrise.* 6:03 AM/)).toBeOnTheScreen();
  expect(screen.queryByText(WITHOUT_AM_OR_PM)).toBeNull();
});

it("follows a change of the phone's setting", async () => {
  await launch({ at: IN_THE_FAST, settings: LONDON });
  await press(/^Morning, .+, 6:00\sAM/);
  await press("Mark complete");
  expect(await screen.findByText("Completed at 7:00 AM")).toBeOnTheScreen();
  setClock(24);
  await resume({ at: "2027-03-20T07:05Z" });
  expect(screen.getByText("Completed at 07:00")).toBeOnTheScreen();
});
