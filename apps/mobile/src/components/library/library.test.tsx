import { aMark, seed } from "@devotional/storage/testing";
import { screen } from "@testing-library/react-native";
import { launch, press } from "@/test/launch";

it("keeps a mark listed, readable and removable when its paragraph is absent", async () => {
  const mark = aMark({
    paragraphId: "gone.1.1",
    kind: "bookmark",
    citation: "A lost book, 1",
  });
  await launch({
    link: "library",
    prepare: (storage) => seed(storage, { marks: [mark] }),
  });
  await press("Bookmarks", "radio");
  expect(await screen.findByText(mark.openingWords)).toBeOnTheScreen();
  expect(screen.getByText(/not in this edition/)).toBeOnTheScreen();

  await press("Change bookmark: A lost book, 1");
  await press("Remove bookmark");
  expect(await screen.findByText("No bookmarks yet")).toBeOnTheScreen();
});
