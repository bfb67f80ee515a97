import { button, onboard, openTab } from "../support/steps";
import { arriveAt, back, choose, OWN_WORDS, type Tour } from "./tour";

const calendar: Tour = async (page, look) => {
  await onboard(page, { city: "Leeds" });
  await openTab(page, "Calendar");
  await arriveAt(page, "Calendar");
  await look("Calendar");
  await button(page, /^‘Alá’ 1, /).click();
  await page.getByText("Fast begins").waitFor();
  await look("a day of the Fast");
  await back(page);
  await button(page, /^Feast of Jalál/).click();
  await arriveAt(page, "Readings for the Feast");
  await look("a Feast");
  await back(page);
  await button(page, "Next year").click();
  await button(page, /^Ascension of ‘Abdu’l-Bahá/).click();
  await arriveAt(page, "History");
  await look("a Holy Day's programme");
  await back(page);
  await button(page, "Print").click();
  await arriveAt(page, "Page 2");
  await look("Print");
};

const study: Tour = async (page, look) => {
  await onboard(page);
  await openTab(page, "Study");
  await arriveAt(page, "Study");
  await look("Study");
  await button(page, /^Junior youth/i).click();
  await arriveAt(page, "Lessons");
  await look("course");
  await button(page, "Begin the course").click();
  await button(page, "Mark complete").waitFor();
  await look("lesson");
  await button(page, "Mark complete").click();
  await button(page, "Back to the course").waitFor();
  await look("finished lesson");
};

const journal: Tour = async (page, look) => {
  await onboard(page);
  await openTab(page, "Journal");
  await page.getByText("Write your first reflection").waitFor();
  await look("empty Journal");
  await button(page, "Answer").click();
  await page.getByRole("textbox", { name: "Your reflection" }).fill(OWN_WORDS);
  await button(page, "Discard draft").waitFor();
  await look("entry");
  await button(page, "Discard draft").click();
  await page.getByRole("dialog").waitFor();
  await look("confirmation");
  await button(page, "Cancel").click();
  await button(page, "Change the date").click();
  await page.getByLabel("Date of this entry").fill("2026-09-23");
  await look("entry's date");
  await button(page, "Save").click();
  await button(page, "New entry").click();
  await page
    .getByRole("textbox", { name: "Your reflection" })
    .fill("A wren sang.");
  await button(page, "Save").click();
  await button(page, /A wren sang/).waitFor();
  await look("Journal");
  await button(page, "Jump to a month").click();
  await choose(page, "2026");
  await button(page, "September 2026").waitFor();
  await look("month sheet");
  await button(page, "September 2026").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await button(page, "Back to the latest").waitFor();
  await look("Journal from an earlier month");
};

const library: Tour = async (page, look) => {
  await onboard(page);
  await openTab(page, "Library");
  await button(page, /^Gleanings/).waitFor();
  await look("Library");
  await button(page, /^Gleanings/).click();
  await page.getByText("II", { exact: true }).waitFor();
  await look("Book");
  await page.getByText("II", { exact: true }).click();
  await button(page, "Mark paragraph 1").waitFor();
  await look("Reader");
  await button(page, "Mark paragraph 1").click();
  await page.getByRole("dialog").waitFor();
  await look("marks sheet");
  // A second opening finds its marks already read, and so lays out in another order.
  await button(page, "Close").click();
  await button(page, "Mark paragraph 1").click();
  await button(page, "Add note").click();
  await page.getByRole("textbox", { name: "Your note" }).fill(OWN_WORDS);
  await button(page, "Discard").waitFor();
  await look("note sheet");
  await button(page, "Save note").click();
  await button(page, "Save note").waitFor({ state: "detached" });
  await back(page);
  await back(page);
  await choose(page, "Notes");
  await button(page, /^Change note/).waitFor();
  await look("Notes");
  await choose(page, "Books");
  await page.getByRole("searchbox").fill("unity");
  await page.getByTestId("hit").first().waitFor();
  await look("search");
  await page.getByRole("searchbox").fill("detatchment");
  await page.getByText(/instead of “detatchment”/).waitFor();
  await look("misspelt search");
  await page.getByRole("searchbox").fill("river");
  await arriveAt(page, "Your notes");
  await look("search that finds a note");
  await page.getByRole("searchbox").fill("zzzzqq");
  await page.getByText("Nothing found").waitFor();
  await look("empty search");
};

/** What is reached from the other four tabs. */
export const TAB_TOURS = { calendar, study, journal, library };
