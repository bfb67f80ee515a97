import { readCitedText, readDailyQuestion, textOf } from "@devotional/library";
import { SELF_ACCOUNT } from "@devotional/practice";
import { createBackup } from "@devotional/storage/backup";
import { createJournalWriter, listEntries } from "@devotional/storage/journal";
import { anEntry, openTestStorage, seed } from "@devotional/storage/testing";
import { fireEvent, screen } from "@testing-library/react-native";
import { Alert } from "react-native";
import { content } from "@/lib/db/content";
import { choosesFile, mockCalls, mockPhone } from "@/test/journal-phone";
import { expectWarning, followLink, type } from "@/test/journal-steps";
import { launch, press, setAppState, wait } from "@/test/launch";

const { shareAsync } = mockCalls;

const ENTRY = anEntry({ id: "one", body: "By the river" });
const prepare = (storage) => seed(storage, { entries: [ENTRY] });
const stored = (storage) => createJournalWriter(storage).open("one");

function typeOnFullDisk(driver) {
  driver.setFull(true);
  return expectWarning("Could not store your draft", () =>
    type("Not on the disk")
  );
}

describe("the editor", () => {
  it("changes nothing when left before the entry has been read", async () => {
    const { storage, driver } = await launch({ link: "journal", prepare });
    const { run } = driver;
    driver.run = async (...query) => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      return run(...query);
    };
    await press(/By the river/);
    expect(screen.queryByLabelText("Your reflection")).toBeNull();
    await press("Back");
    driver.run = run;
    await wait(5000);
    expect(await stored(storage)).toEqual({ entry: ENTRY, draft: null });
  });

  it("keeps the text and says so when the disk is full on save", async () => {
    const { storage, driver } = await launch({ link: "entry/one", prepare });
    await type("By the sea");
    driver.failNextWrite();
    await expectWarning("Could not save your entry", () => press("Save"));
    expect(
      await screen.findByText(/Could not save your entry/)
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue("By the sea")).toBeOnTheScreen();
    await press("Save");
    expect(await stored(storage)).toMatchObject({
      entry: { body: "By the sea" },
      draft: null,
    });
  });

  it("holds text that could not be stored while the lock closes over it", async () => {
    mockPhone.passesPrompt = true;
    const { driver } = await launch({
      link: "entry",
      settings: { journalLock: true },
    });
    await typeOnFullDisk(driver);
    expect(screen.getByText(/latest words are not stored/)).toBeOnTheScreen();
    await setAppState("background");
    await setAppState("active");
    await press("Unlock");
    expect(
      await screen.findByDisplayValue("Not on the disk")
    ).toBeOnTheScreen();
    expect(screen.getByText(/latest words are not stored/)).toBeOnTheScreen();
  });

  it("stores such text on a return with room, without another keystroke", async () => {
    const { storage, driver } = await launch({ link: "entry/one" });
    await typeOnFullDisk(driver);
    await setAppState("background");
    driver.setFull(false);
    await setAppState("active");
    expect(await screen.findByText("Draft kept")).toBeOnTheScreen();
    expect((await stored(storage)).draft.body).toBe("Not on the disk");
  });

  it("stores such text on a return with room, though the editor was left", async () => {
    const { driver } = await launch({ link: "journal" });
    await press("New entry");
    await typeOnFullDisk(driver);
    await press("Back");
    expect(await screen.findByText("Not stored yet")).toBeOnTheScreen();
    await setAppState("background");
    driver.setFull(false);
    await setAppState("active");
    expect(await screen.findByText("Draft")).toBeOnTheScreen();
    await launch({ link: "journal" });
    expect(await screen.findByText("Not on the disk")).toBeOnTheScreen();
  });

  it("puts such text in a backup", async () => {
    const { driver } = await launch({ link: "entry" });
    await typeOnFullDisk(driver);
    await followLink("settings");
    driver.setFull(false);
    await press(/Make a backup/);
    expect([...mockPhone.files.values()].join()).toContain("Not on the disk");
  });

  it("offers the day just ended to an entry begun after midnight", async () => {
    const { storage } = await launch({
      at: "2027-01-07T00:40:00Z",
      link: "entry/one",
    });
    await type("Late");
    await press("Move to Wednesday 6 January");
    await press("Save");
    expect((await stored(storage)).entry.localDate).toBe("2027-01-06");
  });

  it("changes a saved entry's date", async () => {
    const { storage } = await launch({
      link: "entry/one",
      prepare,
      zone: "Pacific/Auckland",
    });
    await press("Change the date");
    fireEvent(
      screen.UNSAFE_getByType("DateTimePicker"),
      "valueChange",
      {},
      new Date("2026-12-25T12:00:00Z")
    );
    await press("Done");
    await press("Save");
    expect((await stored(storage)).entry.localDate).toBe("2026-12-25");
  });

  it("makes two entries of two written in a row, whatever is tapped twice", async () => {
    const { storage } = await launch({ link: "journal" });
    for (const text of ["First", "Second"]) {
      await press("New entry");
      expect(await screen.findByDisplayValue("")).toBeOnTheScreen();
      await type(text);
      fireEvent.press(screen.getByRole("button", { name: "Save" }));
      await press("Save");
    }
    const { entries } = await listEntries(storage);
    expect(entries.map(({ excerpt }) => excerpt)).toEqual(["Second", "First"]);
    expect(screen.queryByText("Draft")).toBeNull();
  });

  it("shows what a restore brought while it lay under Settings", async () => {
    const other = await openTestStorage(globalThis.sqlite);
    const body = "By the river, and then home";
    const updatedAt = "2027-01-06T06:00:00.000Z";
    await seed(other, { entries: [{ ...ENTRY, body, updatedAt }] });
    await launch({ link: "entry/one", prepare });
    await screen.findByDisplayValue(ENTRY.body);

    await followLink("settings");
    choosesFile("backup.json", await createBackup(other));
    await press(/Restore from a backup/);
    await press("Restore");
    await press("Back");
    expect(await screen.findByDisplayValue(body)).toBeOnTheScreen();
  });

  it("does not delete by a confirmation that outlasted the unlock", async () => {
    const alert = jest.spyOn(Alert, "alert");
    mockPhone.passesPrompt = true;
    const { storage } = await launch({
      link: "entry/one",
      settings: { journalLock: true },
      prepare,
    });
    await press("Delete entry");
    mockPhone.passesPrompt = false;
    await setAppState("background");
    await setAppState("active");
    alert.mock.lastCall[2].find(({ text }) => text === "Delete").onPress();
    await wait();
    expect((await stored(storage)).entry).toEqual(ENTRY);
  });

  it("keeps the date and question that it opened with past midnight", async () => {
    const { storage } = await launch({
      at: "2027-01-06T23:59:00Z",
      link: "entry/one?answer=true",
    });
    await wait(120_000);
    await type("Late");
    await press("Save");
    expect((await stored(storage)).entry).toMatchObject({
      localDate: "2027-01-06",
      questionDayIndex: 291,
    });
  });
});

it("says so when the drafts cannot be read, rather than that there are none", async () => {
  const { driver } = await launch();
  const { run } = driver;
  driver.run = (sql, params) =>
    sql.includes("journal_draft")
      ? Promise.reject(new Error("I/O"))
      : run(sql, params);
  await press("Journal", "tab");
  expect(
    await screen.findByText("Could not open your entries")
  ).toBeOnTheScreen();
  expect(screen.queryByText("Write your first reflection")).toBeNull();
  driver.run = run;
  await press("Try again");
  expect(
    await screen.findByText("Write your first reflection")
  ).toBeOnTheScreen();
});

describe("the list", () => {
  const headings = () =>
    screen
      .getAllByRole("heading", { name: /^\w+ 20\d\d$/ })
      .map((one) => one.props.children);

  it("has month headings, a wrong clock's last, and jumps to one", async () => {
    const entries = [
      "2025-03-02",
      "2026-12-31",
      "2027-01-05",
      "2037-01-06",
    ].map((localDate) => anEntry({ localDate }));
    await launch({
      link: "journal",
      prepare: (storage) => seed(storage, { entries }),
    });
    expect(headings()).toEqual([
      "January 2027",
      "December 2026",
      "March 2025",
      "January 2037",
    ]);
    await press("Jump to a month");
    await press("2026", "radio");
    await press("December 2026");
    expect(headings().sort()).toEqual(["December 2026", "March 2025"]);
    await press("Back to the latest");
    expect(headings()).toHaveLength(4);
  });

  it("shows an entry with an unsaved edit once, marked", async () => {
    await launch({ link: "journal", prepare });
    await press(/By the river/);
    await type("By the sea");
    await press("Back");
    expect(screen.getByRole("button", { name: /By the/ })).toHaveTextContent(
      /Unsaved editBy the sea/
    );
  });

  it("finds an entry by its question", async () => {
    const entries = [
      ENTRY,
      anEntry({ body: "An answer", questionDayIndex: 5 }),
    ];
    await launch({
      link: "journal",
      prepare: (storage) => seed(storage, { entries }),
    });
    fireEvent.changeText(
      screen.getByRole("searchbox"),
      await readDailyQuestion(content, 5)
    );
    await wait();
    expect(screen.getByText("An answer")).toBeOnTheScreen();
    expect(screen.queryByText("By the river")).toBeNull();
  });
});

describe("the export", () => {
  it("shows the passage that a reflection began from, as the editor and the list do", async () => {
    const { reference, questionId } = SELF_ACCOUNT;
    await launch({ link: "journal" });
    const { piece, citation } = await readCitedText(content, reference);
    const question = await readDailyQuestion(content, questionId);
    await followLink(`entry?passage=${reference}&question=${questionId}`);
    expect(await screen.findByText(textOf(piece))).toBeOnTheScreen();
    await type("A good day");
    await press("Save");
    expect(
      await screen.findByText(citation, { exact: false })
    ).toBeOnTheScreen();
    await press("Export");
    for (const part of [textOf(piece), citation, question, "A good day"]) {
      expect(mockCalls.writeFile.mock.lastCall[1]).toContain(part);
    }
  });

  it("works while the library cannot be read", async () => {
    const entries = [{ ...ENTRY, questionDayIndex: 5 }];
    await launch({
      link: "journal",
      prepare: (storage) => seed(storage, { entries }),
    });
    const failing = jest
      .spyOn(content, "all")
      .mockRejectedValue(new Error("No library"));
    await press("Export");
    failing.mockRestore();
    const uri = "file:///cache/Shared/journal-2027-01-06.txt";
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: "text/plain" });
    expect(mockCalls.writeFile).toHaveBeenCalledWith(
      uri,
      expect.stringContaining("By the river")
    );
  });

  it("is cleared at launch if the last run was killed before it could be", async () => {
    mockPhone.files.set("file:///cache/Shared/journal.txt", "Words");
    mockPhone.files.set("file:///cache/library.db", "");
    await launch();
    expect([...mockPhone.files.keys()]).toEqual(["file:///cache/library.db"]);
  });
});
