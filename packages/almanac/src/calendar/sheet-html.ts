import escapeHtml from "escape-html";
import type { CalendarDay, CalendarMonth } from "./months";
import { SHEET_STYLE } from "./sheet-style";
import { shortParts } from "./wording";
import type { SheetTable, YearSheet } from "./year-sheet";

const DAY_NUMBERS = Array.from({ length: 19 }, (_, at) => String(at + 1));

/** One element for each text. All that a user typed reaches the page through here. */
const each = (tag: string, texts: string[], attributes = "") =>
  texts
    .map((text) => `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`)
    .join("");

const notes = (texts: string[]) => each("p", texts, ' class="note"');

function dayCell({ date, holyDay, isFeast, isFast }: CalendarDay): string {
  const { weekday, day, month } = shortParts(date);
  const marks = [
    "mark",
    isFeast && "feast",
    isFast && "fast",
    holyDay && "holy",
  ]
    .filter(Boolean)
    .join(" ");
  return `<td><div class="${marks}"><small>${weekday}</small>${day}<small>${month}</small></div></td>`;
}

function monthRow({ name, meaning, days }: CalendarMonth): string {
  const spare = DAY_NUMBERS.length - days.length;
  const filler = spare > 0 ? `<td colspan="${spare}"></td>` : "";
  return `<tr><th>${name}<small>${meaning}</small></th>${days.map(dayCell).join("")}${filler}</tr>`;
}

const list = (table: SheetTable) => `<section>
${each("h2", [table.title])}
<table class="list">
<thead><tr>${each("th", table.columns)}</tr></thead>
<tbody>${table.rows.map((row) => `<tr>${each("td", row)}</tr>`).join("\n")}</tbody>
</table>
</section>`;

/** Two pages that need nothing from outside: the year at a glance, then its lists. */
export function sheetHtml(sheet: YearSheet): string {
  const header = `<header>${each("h1", [sheet.title])}${each("p", [sheet.span])}</header>`;
  const caution = notes(sheet.caution ? [sheet.caution] : []);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${each("title", [sheet.title])}
<style>${SHEET_STYLE}</style>
</head>
<body>
<div class="page">
${header}
<table class="year">
<colgroup><col></colgroup>
<thead><tr>${each("th", ["", ...DAY_NUMBERS])}</tr></thead>
<tbody>${sheet.months.map(monthRow).join("\n")}</tbody>
</table>
<p class="key"><i class="mark holy"></i><span>Holy Day</span><i class="mark feast"></i><span>Feast</span><i class="mark fast"></i><span>Fast</span></p>
${notes(["Each Badí‘ day begins at sunset on the evening before the date shown."])}${caution}
</div>
<div class="page">
${header}
${list(sheet.holyDays)}${notes(sheet.holyDays.notes)}
<div class="pair">${list(sheet.feasts)}${list(sheet.fast)}</div>
<footer>${notes(sheet.fast.notes)}${caution}${notes(["Printed from Devotional Journal, an independent app."])}</footer>
</div>
</body>
</html>`;
}
