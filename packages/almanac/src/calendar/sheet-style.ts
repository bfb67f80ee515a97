// Black ink only, and no backgrounds, which print dialogs leave out by default.
// Each page fits the width of A4 and the height of Letter.
export const SHEET_STYLE = `
@page { size: portrait; margin: 13mm; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; }
body {
  color: black; background: white; font-size: 9pt; line-height: 1.25;
  font-family: -apple-system, Roboto, "Segoe UI", "Noto Sans", Arial, sans-serif;
  font-variant-numeric: tabular-nums;
}
.page + .page { page-break-before: always; }
header {
  display: flex; justify-content: space-between; align-items: baseline;
  border-bottom: 1.5pt solid; padding-bottom: 2mm; margin-bottom: 4mm;
}
h1 { font-size: 19pt; font-weight: 600; }
h2 { font-size: 11.5pt; font-weight: 600; margin-bottom: 1mm; }
table { width: 100%; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th { text-align: left; font-weight: 600; }
.note { font-size: 7.5pt; margin-top: 1.5mm; overflow-wrap: anywhere; }

.year { table-layout: fixed; }
.year col { width: 23mm; }
.year thead th { text-align: center; font-size: 8pt; padding-bottom: 1mm; }
.year tbody th { border-top: 0.4pt solid; border-bottom: 0.4pt solid; }
.year small { display: block; font-size: 6.5pt; line-height: 1.1; font-weight: 400; }
.year td { border: 0.4pt solid; height: 10.6mm; padding: 0.3mm; text-align: center; line-height: 1.1; }
.year td[colspan] { border-right: 0; }
.mark { border: 0.75pt solid transparent; }
.year .mark { display: flex; flex-direction: column; justify-content: center; height: 9.4mm; }
.feast { border: 0.75pt solid; }
.fast { border-bottom: 2.25pt double; }
.holy { border: 1.75pt solid; border-radius: 3mm; font-weight: 700; }
.key { display: flex; align-items: center; margin-top: 3mm; font-size: 8pt; }
.key .mark { width: 4.5mm; height: 4.5mm; margin-right: 1.5mm; }
.key span + .mark { margin-left: 6mm; }

.list th, .list td { padding: 0.9mm 1.5mm 0.9mm 0; border-bottom: 0.4pt solid; white-space: nowrap; }
.list thead th { font-size: 7.5pt; border-bottom-width: 1pt; }
.pair { display: flex; justify-content: space-between; margin-top: 6mm; }
.pair section { width: 47.5%; }
footer { margin-top: 5mm; }
`;
