import { readFileSync } from "node:fs";

const css = readFileSync(require.resolve("../../global.css"), "utf8");

const GROUNDS = ["page", "surface", "well"];
const ACCENTS = ["action", "dawn", "dusk"];
const WASHES = ACCENTS.map((accent) => `${accent}-wash`);
const MARKS = ["yellow", "green", "blue", "rose"].map((hue) => `mark-${hue}`);
const withHorizons = (skies) =>
  skies.flatMap((sky) => [`sky-${sky}`, `sky-${sky}-low`]);
const SKIES = withHorizons(["dawn", "day", "dusk", "solemn"]);
const NIGHT = withHorizons(["night"]);
const DECORATION = "hairline sun moon glow cloud hill rose leaf glass scrim";

const pairs = (inks, grounds, least) =>
  inks.flatMap((ink) => grounds.map((ground) => ({ ink, ground, least })));

// WCAG 2 level AA: 4.5 for text, and 3 for the edge of a control.
const PAIRS = [
  ...pairs(["ink", "ink-soft", ...ACCENTS], [...GROUNDS, ...WASHES], 4.5),
  ...pairs(["good", "danger"], GROUNDS, 4.5),
  ...pairs(["on-fill"], [...ACCENTS, "danger"], 4.5),
  ...pairs(["on-toast"], ["toast", "toast-danger"], 4.5),
  ...pairs(["ink"], [...MARKS, ...SKIES], 4.5),
  ...pairs(["edge"], GROUNDS, 3),
];

function tokensOf(theme) {
  const [block] = css.split(`@variant ${theme} {`)[1].split("}");
  const tokens = [...block.matchAll(/--color-([\w-]+): (#\w+);/g)];
  return Object.fromEntries(tokens.map(([, name, hex]) => [name, hex]));
}

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) =>
      value <= 0.040_45 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

it("measures contrast as WCAG does", () => {
  expect(contrast("#000000", "#ffffff")).toBeCloseTo(21);
  expect(contrast("#ffffff", "#767676")).toBeCloseTo(4.54);
});

describe.each(["light", "dark"])("the %s theme", (theme) => {
  const tokens = tokensOf(theme);

  it.each(PAIRS)("keeps $ink on $ground at $least", (pair) => {
    expect(
      contrast(tokens[pair.ink], tokens[pair.ground])
    ).toBeGreaterThanOrEqual(pair.least);
  });

  it.each(NIGHT)("keeps the dark theme's ink on %s at 4.5", (ground) => {
    expect(
      contrast(tokensOf("dark").ink, tokens[ground])
    ).toBeGreaterThanOrEqual(4.5);
  });

  it("has no colour unchecked, but for those that carry no meaning", () => {
    const checked = [
      ...PAIRS.flatMap(({ ink, ground }) => [ink, ground]),
      ...NIGHT,
    ];
    expect(
      Object.keys(tokens).filter((name) => !checked.includes(name))
    ).toEqual(DECORATION.split(" "));
  });
});
