import { nextStop, splitIntoParts } from "./parts";

it("begins a part at each direction that follows spoken words", () => {
  const kinds = ["rubric", "rubric", "text", "text", "rubric", "text"];
  const parts = splitIntoParts(kinds.map((kind) => ({ kind })));
  expect(parts.map(({ length }) => length)).toEqual([4, 2]);
});

it.each([
  ["from the header to the first part", 0, { kind: "part", offset: 300 }],
  [
    "on from a scroll that stopped just short",
    297,
    { kind: "part", offset: 500 },
  ],
  ["through a part taller than the screen", 500, { kind: "more", offset: 980 }],
  ["from its rest to the next", 980, { kind: "part", offset: 1400 }],
  ["nowhere once the end is in view", 1400, null],
])("a tap moves %s", (_, offset, stop) => {
  expect(
    nextStop({ heights: [300, 200, 900, 400], viewport: 600, offset })
  ).toEqual(stop);
});
