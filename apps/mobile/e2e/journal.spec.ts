import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { button, onboard, openTab } from "./support/steps";
import { test } from "./support/test";

const AT = "2027-01-06T07:00:00Z";
const AWKWARD = `امروز باران آمد 🌧\n100% sure_footed "yes" it's <script>alert(1)</script>`;

const editor = (page: Page) =>
  page.getByRole("textbox", { name: "Your reflection" });
const search = (page: Page, query: string) =>
  page.getByRole("searchbox", { name: "Search", exact: true }).fill(query);
const cards = (page: Page) => button(page, /^Wednesday 6 January 2027/);

async function openJournal(page: Page) {
  await onboard(page, { at: AT });
  await openTab(page, "Journal");
}

async function write(page: Page, text: string) {
  await button(page, "New entry").click();
  await editor(page).fill(text);
  await button(page, "Save").click();
  await expect(editor(page)).toBeHidden();
}

async function downloadBy(page: Page, name: string | RegExp) {
  const download = page.waitForEvent("download");
  await button(page, name).click();
  return readFile(await (await download).path(), "utf8");
}

async function chooseFileBy(
  page: Page,
  control: string | RegExp,
  text: string,
  name = "backup.json"
) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, control).click();
  await (await chooser).setFiles({
    name,
    mimeType: "text/plain",
    buffer: Buffer.from(text),
  });
}

async function chooseBackup(page: Page, text: string, name?: string) {
  const row = /^Restore from a backup/;
  // At the foot of the screen, where what replaces it has least room.
  await button(page, row).evaluate((element) =>
    element.scrollIntoView({ block: "end" })
  );
  await chooseFileBy(page, row, text, name);
}

async function openSettings(page: Page) {
  await openTab(page, "Today");
  await button(page, "Settings").click();
}

test("an entry is created, edited, found and deleted (acceptance check 10)", async ({
  page,
}) => {
  await openJournal(page);
  await expect(page.getByText("Write your first reflection")).toBeVisible();
  await write(page, "By the river");
  await expect(cards(page)).toHaveText([/By the river/]);

  await cards(page).click();
  await editor(page).fill("Planning for Riḍván");
  await button(page, "Save").click();
  await expect(cards(page)).toHaveText([/Planning for Riḍván/]);
  await search(page, "river");
  await expect(page.getByText("No entries found")).toBeVisible();
  await search(page, "RIDVAN");
  await cards(page).click();

  await button(page, "Delete entry").click();
  await button(page, "Cancel").click();
  await button(page, "Delete entry").click();
  await button(page, "Delete").click();
  await expect(page.getByText("No entries found")).toBeVisible();
  await search(page, "");
  await expect(page.getByText("Write your first reflection")).toBeVisible();
});

test("a draft outlasts going back and a reload, until it is discarded", async ({
  page,
}) => {
  await openJournal(page);
  await button(page, "Answer").click();
  await editor(page).pressSequentially("Half a thought");
  await button(page, "Back").click();
  await button(page, /Draft .+\? Half a thought/).click();
  await page.reload();
  await expect(editor(page)).toHaveValue("Half a thought");
  await expect(page.getByRole("switch")).toBeChecked();

  await button(page, "Discard draft").click();
  await button(page, "Discard").click();
  await openTab(page, "Journal");
  await expect(page.getByText("Write your first reflection")).toBeVisible();
});

test("an answer left as a draft is found, exported and continued", async ({
  page,
}) => {
  await openJournal(page);
  await button(page, "Answer").click();
  await editor(page).fill("A heron at Riḍván");
  await button(page, "Back").click();
  await search(page, "river");
  await expect(page.getByText("No entries found")).toBeVisible();
  await search(page, "ridvan heron");
  await expect(cards(page)).toHaveText([/Draft.*A heron/]);
  await expect(page.getByText("No entries found")).toBeHidden();
  await search(page, "");
  expect(await downloadBy(page, "Export")).toMatch(
    /\(Draft\)\n\nQuestion: .+\n\nA heron at Riḍván/
  );

  await button(page, "Continue").click();
  await expect(editor(page)).toHaveValue("A heron at Riḍván");
  await button(page, "Save").click();
  await expect(cards(page)).toHaveText([/2027(?!Draft).+\?A heron/]);
  await button(page, "Continue").click();
  await expect(editor(page)).toHaveValue("A heron at Riḍván");
});

test("blank and overlong texts are explained, and nothing is cut", async ({
  page,
}) => {
  await openJournal(page);
  await button(page, "New entry").click();
  await button(page, "Save").click();
  await expect(page.getByText("Write something first.")).toBeVisible();

  const long = "word ".repeat(4200);
  await editor(page).fill(long);
  await button(page, "Save").click();
  await expect(page.getByText(/1,000 over the limit/)).toBeVisible();
  await button(page, "Back").click();
  await button(page, /Draft word/).click();
  await expect(editor(page)).toHaveValue(long);

  await editor(page).fill(long.slice(0, 20_000));
  await button(page, "Save").click();
  await expect(cards(page)).toHaveText([/2027word/]);
});

test("a finished devotion leads to the editor", async ({ page }) => {
  await onboard(page, { at: AT });
  await button(page, /^Morning/).click();
  await button(page, "Mark complete").click();
  await button(page, "Write a reflection").click();
  await expect(editor(page)).toBeFocused();
  await expect(page).toHaveURL(/passage=/);
  await expect(page.getByRole("switch")).toBeHidden();
});

test("an entry's date is changed, but not to a future one", async ({
  page,
}) => {
  await openJournal(page);
  await write(page, "By the river");
  await cards(page).click();
  await button(page, "Change the date").click();
  for (const date of ["2026-12-25", "2037-01-01"]) {
    await page.getByLabel("Date of this entry").fill(date);
  }
  await button(page, "Save").click();
  await expect(
    page.getByRole("heading", { name: "December 2026" })
  ).toBeVisible();
  await expect(button(page, /^Friday 25 December 2026/)).toBeVisible();
});

test("the lock cannot be switched on in a browser", async ({ page }) => {
  await onboard(page, { at: AT });
  await openSettings(page);
  await expect(
    page.getByRole("switch", { name: /Lock the journal Needs the phone app/ })
  ).toBeDisabled();
});

test("any text is found, exported and carried exactly to a new device, once", async ({
  page,
}) => {
  await onboard(page, { at: AT, city: "Leeds" });
  await button(page, /^Morning/).click();
  await button(page, "Mark complete").click();
  await expect(button(page, "Write a reflection")).toBeVisible();
  await page.goto("/journal");
  await write(page, AWKWARD);
  await write(page, "Plain words");
  for (const query of ["باران", "🌧", "%", "_", '"yes"', "'", "<script>"]) {
    await search(page, "plain");
    await expect(cards(page)).toHaveText([/Plain words/]);
    await search(page, query);
    await expect(cards(page)).toHaveText([/باران|script/]);
  }
  const exported = await downloadBy(page, "Export");
  expect(exported).toContain(`\n${AWKWARD}\n`);
  await openSettings(page);
  const backup = await downloadBy(page, /^Make a backup/);
  await expect(page.getByText("None made yet")).toBeVisible();
  await chooseFileBy(page, /^Check the downloaded backup/, backup);
  await expect(
    page.getByText("Last made on Wednesday 6 January 2027")
  ).toBeVisible();

  // Another database in the same browser is a fresh install.
  await page.evaluate(() =>
    localStorage.setItem("user-database-name", "new-phone.db")
  );
  await page.goto("/");
  const mailed = `\ufeff${JSON.stringify(JSON.parse(backup), null, 4).replaceAll("\n", "\r\n")}`;
  await chooseFileBy(page, "Restore a backup", mailed);
  await expect(page.getByText("2 journal entries")).toBeVisible();
  await expect(page.getByText("1 completed devotion")).toBeVisible();
  await expect(button(page, "Restore")).toBeInViewport({ ratio: 1 });
  await button(page, "Restore").click();
  await openSettings(page);
  await expect(button(page, /Leeds/)).toBeVisible();
  await chooseBackup(page, backup);
  await expect(page.getByText(/already on this device/)).toBeVisible();
  await expect(button(page, "Restore")).toBeInViewport({ ratio: 1 });
  await button(page, "Restore").click();
  await expect(button(page, "Restore")).toBeHidden();

  await button(page, "Back").click();
  await expect(page.getByLabel(/Streak: 1 day/)).toBeVisible();
  await openTab(page, "Journal");
  await expect(cards(page)).toHaveCount(2);
  expect(await downloadBy(page, "Export")).toBe(exported);
});

test("a truncated backup and the text export are refused by name, and nothing changes", async ({
  page,
}) => {
  await openJournal(page);
  await write(page, "By the river");
  const exported = await downloadBy(page, "Export");
  await openSettings(page);
  const backup = await downloadBy(page, /^Make a backup/);

  await chooseBackup(page, backup.replace("river", "sea").slice(0, -20));
  await expect(
    page.getByText("“backup.json” is cut short or damaged")
  ).toBeVisible();
  await chooseBackup(page, exported, "journal.txt");
  await expect(
    page.getByText("“journal.txt” is the journal’s text export")
  ).toBeVisible();
  await page.goto("/journal");
  await expect(cards(page)).toHaveText([/By the river/]);
});
