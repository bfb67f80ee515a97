import {
  listMarks,
  readSectionMarks,
  saveNoteDraft,
} from "@devotional/storage";
import { aMark, seed } from "@devotional/storage/testing";
import { fireEvent, screen } from "@testing-library/react-native";
import { Alert, Modal } from "react-native";
import { doubleTap, launch, press, resume, wait } from "@/test/launch";

const READER = "read?paragraphId=gleanings.5.1";
const seen = (text) => screen.findByText(text);
const withNote = (more) => (storage) =>
  seed(storage, {
    marks: [aMark({ kind: "note", paragraphId: "gleanings.5.1", ...more })],
  });

async function type(text) {
  fireEvent.changeText(await screen.findByLabelText("Your note"), text);
  await wait(100);
}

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

it("leaves one bookmark after a double tap", async () => {
  const { storage } = await launch({ link: READER });
  await press("Mark paragraph 1");
  // The sheet is still fading out, and now offers to remove it.
  jest.spyOn(Modal.prototype, "render").mockImplementation(function () {
    return this.props.children;
  });
  await doubleTap("Bookmark", { second: "Remove bookmark" });
  Modal.prototype.render.mockRestore();
  expect(
    await listMarks(storage, { kind: "bookmark", limit: 9, offset: 0 })
  ).toHaveLength(1);
});

it("names the passage in the editor, and lists a changed note once, as a draft", async () => {
  await launch({ link: "library", prepare: withNote() });
  await press("Notes", "radio");
  await press(/^Change note/);
  expect(screen.getAllByText("Gleanings, V")).toHaveLength(2);
  await type("Half a thought");
  await press("Close");
  expect(await seen("Draft")).toBeOnTheScreen();
  expect(screen.getByText("Half a thought")).toBeOnTheScreen();
  expect(screen.getAllByText("Gleanings, V")).toHaveLength(1);
});

it("stores a draft typed on a full disk at the next return, with its editor closed", async () => {
  jest.spyOn(console, "warn").mockReturnValueOnce();
  const { driver } = await launch({ link: READER });
  await press("Mark paragraph 1");
  await press("Add note");
  driver.setFull(true);
  await type("Not to be lost");
  await press("Close");
  driver.setFull(false);
  await resume({ at: "2027-01-06T07:05:00Z" });

  await launch({ link: "library" });
  await press("Notes", "radio");
  expect(await seen("Not to be lost")).toBeOnTheScreen();
  expect(screen.getByText("Bahá’u’lláh, Gleanings, V")).toBeOnTheScreen();
});

it("shows a long note whole", async () => {
  const noteText = "A line of mine. ".repeat(200).trim();
  await launch({ link: "library", prepare: withNote({ noteText }) });
  await press("Notes", "radio");
  await press("Read the whole note");
  expect(
    screen.getAllByText(noteText).map(({ props }) => props.numberOfLines)
  ).toEqual([6, undefined]);
  await press("Edit note");
  expect(screen.getByDisplayValue(noteText)).toBeOnTheScreen();
});

it("labels a note's other versions, and loses none until it is deleted", async () => {
  const otherVersions = ["From the other phone", "From a third"].map(
    (text) => ({ text, updatedAt: "2027-01-04T07:00:00.000Z", version: null })
  );
  const { storage } = await launch({
    link: "library",
    async prepare(saved) {
      await withNote({ noteText: "From this phone", otherVersions })(saved);
      await saveNoteDraft(saved, {
        paragraphId: "gleanings.5.1",
        body: "Half typed",
      });
    },
  });
  await press("Notes", "radio");
  await press("Compare the versions");
  expect(await screen.findAllByText("Other version")).toHaveLength(2);
  fireEvent.press(screen.getAllByText("Use this version")[0]);
  await wait();
  expect(await readSectionMarks(storage, "gleanings.5")).toMatchObject({
    "gleanings.5.1": {
      note: "From the other phone",
      otherVersions: [
        { text: "From this phone" },
        { text: "Half typed" },
        { text: "From a third" },
      ],
    },
  });

  jest
    .spyOn(Alert, "alert")
    .mockImplementationOnce((_title, _message, buttons) =>
      buttons[1].onPress()
    );
  fireEvent.press(screen.getAllByText("Delete version")[0]);
  await wait();
  expect(screen.queryByText("From this phone")).toBeNull();
  expect(screen.getAllByText("Other version")).toHaveLength(2);
});
