import { readSection } from "@devotional/library";
import { screen } from "@testing-library/react-native";
import { content } from "@/lib/db/content";
import { LONDON, launch, press } from "@/test/launch";

const library = content.all;

/** The starter edition has no prayer book. */
const withoutPrayerBook = (sql, params) =>
  String(params?.[0]).startsWith("prayers.")
    ? Promise.resolve([])
    : library(sql, params);

afterEach(() => {
  content.all = library;
});

it.each([
  ["this edition", library],
  ["an edition with no prayer book", withoutPrayerBook],
])(
  "shows each prayer whole in %s, with its rubrics set apart",
  async (_edition, all) => {
    content.all = all;
    await launch({ link: "qiblih/prayers" });
    for (const [at, length] of ["Short", "Medium", "Long"].entries()) {
      await press(length, "radio");
      const section =
        (await readSection(content, `prayers.obligatory-${at + 1}`)) ??
        (await readSection(content, `prayers-meditations.${181 + at}`));
      expect(await screen.findAllByText(section.citation)).not.toHaveLength(0);
      for (const { kind, text } of section.paragraphs.filter(
        (paragraph) => paragraph.kind !== "attribution"
      )) {
        const [shown] = screen.getAllByText(text);
        expect(shown.props.className.includes("font-rubric")).toBe(
          kind === "rubric"
        );
      }
      expect(screen.getByText(/^The Kitáb-i-Aqdas, note 34/)).toBeOnTheScreen();
    }
    expect(screen.getByText(/Greatest Name”: Alláh-u-Abhá/)).toBeOnTheScreen();
  }
);

it("gives the hours in words until there is a place", async () => {
  await launch();
  await press(/Once, between noon and sunset/);
  expect(await screen.findByText("Noon to sunset")).toBeOnTheScreen();
  expect(screen.getByText("Choose any one of the three.")).toBeOnTheScreen();
  await press("Set your place to see the times");
  expect(screen.getByLabelText("Search cities")).toBeOnTheScreen();
});

it("shows the chosen prayer's present window on Today, also after a restart", async () => {
  const morning = { at: "2027-01-06T09:00:00Z", settings: LONDON };
  await launch(morning);
  await press(/From solar noon, 12:06 in London/);
  await press("Medium", "radio");
  expect(await screen.findByText("Sunrise to noon · now")).toBeOnTheScreen();
  expect(screen.getByText(/Noon is solar noon/)).toBeOnTheScreen();
  await launch(morning);
  expect(
    screen.getByText("Until solar noon, 12:06 in London")
  ).toBeOnTheScreen();
});

it("says that the hours follow the clock in the polar night", async () => {
  const tromso = {
    lat: 69.65,
    lon: 18.96,
    tz: "Europe/Oslo",
    placeName: "Tromsø",
  };
  await launch({
    at: "2027-01-06T13:00:00Z",
    zone: tromso.tz,
    settings: { ...LONDON, ...tromso },
  });
  await press(/Until 18:00 by the clock in Tromsø/);
  expect(
    await screen.findByText(/these hours follow the clock/)
  ).toBeOnTheScreen();
  expect(screen.getByText(/^The Kitáb-i-Aqdas, note 17/)).toBeOnTheScreen();
});
