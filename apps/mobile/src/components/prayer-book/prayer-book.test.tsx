import { readPrayerTopic } from "@devotional/library";
import { aMark, seed } from "@devotional/storage/testing";
import { fireEvent, screen } from "@testing-library/react-native";
import { content } from "@/lib/db/content";
import { launch, press, wait } from "@/test/launch";

const rows = () => screen.queryAllByTestId("prayer");

it("lists a topic's prayers by first line, author and length, and heads the book with one that is kept", async () => {
  await launch({ link: "prayers" });
  expect(rows()).toEqual([]);
  await press("Healing");
  const { prayers } = await readPrayerTopic(content, "healing");
  const [, { firstLine, firstParagraphId }] = prayers;
  expect(rows()).toHaveLength(prayers.length);
  expect(rows()[1]).toHaveTextContent(`${firstLine}Bahá’u’lláh · 1 min`);

  fireEvent.press(rows()[1]);
  await wait();
  expect(screen.getByTestId(`paragraph-${firstParagraphId}`)).toBeOnTheScreen();
  await press("Keep");
  await press("Back");
  await press("Back");
  expect(screen.getByRole("heading", { name: "Kept" })).toBeOnTheScreen();
  expect(screen.getByTestId("prayer")).toHaveTextContent(firstLine, {
    exact: false,
  });
});

it("leads from each prayer to the next of its topic, and no further", async () => {
  await launch({ link: "prayers?topic=healing" });
  const { prayers } = await readPrayerTopic(content, "healing");
  fireEvent.press(rows()[0]);
  await wait();
  expect(screen.queryByText("Previous prayer")).toBeNull();
  for (const { firstParagraphId } of prayers.slice(1)) {
    await press(/^Next prayer/);
    expect(
      screen.getByTestId(`paragraph-${firstParagraphId}`)
    ).toBeOnTheScreen();
  }
  expect(screen.getByText("Previous prayer")).toBeOnTheScreen();
  expect(screen.queryByText("Next prayer")).toBeNull();
});

it("shows the latest kept prayers, then all of them, but no other bookmark", async () => {
  const marks = [
    "gleanings.5.1",
    ...[1, 2, 3].map((number) => `prayers-meditations.${number}.1`),
  ].map((paragraphId) => aMark({ paragraphId, kind: "bookmark" }));
  await launch({
    link: "prayers",
    prepare: (storage) => seed(storage, { marks }),
  });
  expect(rows()).toHaveLength(2);
  await press("All 3 kept prayers");
  expect(rows()).toHaveLength(3);
});

it.each([
  ["kept", "No kept prayers"],
  ["gone", "Not in this edition"],
])("explains an empty topic: %s", async (topic, title) => {
  await launch({ link: `prayers?topic=${topic}` });
  expect(screen.getByText(title)).toBeOnTheScreen();
});
