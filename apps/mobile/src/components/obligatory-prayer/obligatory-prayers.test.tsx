import { readSection } from "@devotional/library";
import { screen } from "@testing-library/react-native";
import { content } from "@/lib/db/content";
import { launch, press } from "@/test/launch";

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
      expect(await screen.findByText(section.citation)).toBeOnTheScreen();
      for (const { kind, text } of section.paragraphs.filter(
        (paragraph) => paragraph.kind !== "attribution"
      )) {
        const [shown] = screen.getAllByText(text);
        expect(shown.props.className.includes("font-rubric")).toBe(
          kind === "rubric"
        );
      }
    }
  }
);
