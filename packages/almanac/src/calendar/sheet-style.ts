// Black and grey only. Each mark has a border, as a dialog may leave out shading.
// Each page fits the width of A4 and the height of Letter.
export const SHEET_STYLE = `
@page { size: portrait; margin: 13mm; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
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
h2 { font-size: 11.5pt; font-weight: 600; margin-bottom: 1mm; overflow-wrap: anywhere; }
table { width: 100%; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th { text-align: left; font-weight: 600; }
.note { font-size: 7.5pt; margin-top: 1.5mm; overflow-wrap: anywhere; }

.year { table-layout: fixed; }
.year col { width: 23mm; }
.year thead th { text-align: center; font-size: 8pt; padding-bottom: 1mm; }
.year tbody th { border-top: 0.4pt solid darkgray; border-bottom: 0.4pt solid darkgray; }
.year small { display: block; font-size: 6.5pt; line-height: 1.1; font-weight: 400; }
.year td { border: 0.4pt solid darkgray; padding: 0; text-align: center; line-height: 1.1; }
.year td[colspan] { border-right: 0; }
.year .mark { display: flex; flex-direction: column; justify-content: center; height: 10.3mm; }
.holy { border: 1.5pt solid; background: gainsboro; font-weight: 700; }
.feast { border-left: 3pt solid; }
.fast { border-bottom: 3pt double; }
.key { display: flex; align-items: center; margin-top: 3mm; font-size: 8pt; }
.key .mark { width: 4.5mm; height: 4.5mm; margin-right: 1.5mm; outline: 0.4pt solid darkgray; }
.key span + .mark { margin-left: 6mm; }

.list th, .list td { padding: 0.65mm 1.5mm 0.65mm 0; border-bottom: 0.4pt solid darkgray; white-space: nowrap; }
.list thead th { font-size: 7.5pt; border-bottom: 0.75pt solid black; }
.pair { display: flex; justify-content: space-between; align-items: flex-end; margin-top: 6mm; }
.pair section { width: 47.5%; }
footer { margin-top: 3mm; }
`;
