import { readEdition } from "@devotional/library";
import { aMark, seed } from "@devotional/storage/testing";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { content } from "@/lib/db/content";
import { launch, press, wait } from "@/test/launch";

async function type(text) {
  fireEvent.changeText(screen.getByRole("searchbox"), text);
  await wait(100);
}

async function openFirstHit() {
  fireEvent.press(screen.getAllByTestId("hit")[0]);
  await wait();
}

it("survives a late layout event for a row that a search has just removed", async () => {
  await launch({ link: "library" });
  await type("mercy");
  // The list's own view around the row, which is the one that reports its size.
  let cell = screen.getAllByTestId("hit").at(-1);
  while (!(cell.props.onLayout && cell.props.index > 0)) {
    cell = cell.parent;
  }
  const { onLayout } = cell.props;

  await type("gleanings 27");
  const layout = { x: 0, y: 0, width: 358, height: 131 };
  act(() => onLayout({ nativeEvent: { layout } }));
  expect(screen.getByTestId("hit")).toHaveTextContent(/XXVII/);
});

it("says which word it took a slip for", async () => {
  await launch({ link: "library" });
  await type("forgivness");
  expect(screen.getByRole("status")).toHaveTextContent(
    /^Searched the library for “forgiveness” instead of “forgivness”\. Prayers on this topic come first/
  );
  expect(screen.getAllByTestId("hit")[0]).toHaveTextContent(/ · \d+ min$/);
});

it("marks the older form of a word in the Reader too", async () => {
  await launch({ link: "library" });
  await type("noble have i created you");
  await openFirstHit();
  const paragraph = screen.getByTestId("paragraph-hidden-words.arabic-22.1");
  expect(within(paragraph).getByTestId("match")).toHaveTextContent(/ thee$/);
});

it("opens a reference with none of its words marked", async () => {
  await launch({ link: "library" });
  await type("the hidden words arabic 12");
  await openFirstHit();
  const paragraph = screen.getByTestId("paragraph-hidden-words.arabic-12.1");
  expect(within(paragraph).queryByTestId("match")).toBeNull();
});

it("finds the user's own notes, two at first", async () => {
  const marks = ["Zoë’s kayak", "Kayaking", "A kayak!", "A canoe"].map(
    (noteText, i) =>
      aMark({ paragraphId: `gleanings.${i + 1}.1`, kind: "note", noteText })
  );
  await launch({
    link: "library",
    prepare: (storage) => seed(storage, { marks }),
  });
  await type("kayak");
  expect(screen.getByRole("status")).toHaveTextContent("3 results");
  expect(screen.getAllByText(/kayak/i)).toHaveLength(2);
  await press("Show more notes");
  expect(screen.getAllByText(/kayak/i)).toHaveLength(3);

  await type("zoes");
  await press(/Zoë’s kayak/);
  expect(
    await screen.findByTestId("paragraph-gleanings.1.1")
  ).toBeOnTheScreen();
});

it("says, in the starter alone, that only three books were searched", async () => {
  await launch({ link: "library" });
  await type("qqqqq");
  expect(screen.getByText("Nothing found")).toBeOnTheScreen();
  expect(screen.queryAllByText(/three books were searched/)).toHaveLength(
    Number((await readEdition(content)) === "starter")
  );
});

it("opens the messages on their years, if this edition has them", async () => {
  await launch({ link: "library/messages" });
  if ((await readEdition(content)) === "starter") {
    expect(screen.getByText("Not in this edition")).toBeOnTheScreen();
    return;
  }
  expect(screen.getByText(/^A selection of \d+ messages/)).toBeOnTheScreen();
  await press("1963");
  expect(screen.getByRole("button", { name: /^7 May 1963/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^April 1964/ })).toBeNull();
});
