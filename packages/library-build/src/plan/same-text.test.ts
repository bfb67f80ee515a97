import { describe, expect, it } from "vitest";
import { findSameTexts } from "./same-text";

const FERRY =
  "The ferry leaves the northern harbour at seven and crosses the grey sound in an hour.";
const GULLS =
  "Gulls follow it as far as the lighthouse and then turn back to the fish market.";
const ORCHARD =
  "In the orchard behind the school the first pears were picked before the frost came down, and the children carried them in baskets to the long shed by the river.";
const WORKSHOP =
  "Nobody had swept the workshop since spring, so shavings lay ankle deep around the lathe and the cat slept among them through every warm afternoon of the year.";
const SIGN_OFF = "With every good wish to you and yours as ever.";

function areSame(one: string, other: string, otherId = "b.1.1") {
  const itemOf = (id: string, text: string) => ({
    piece: {
      reference: id,
      paragraphs: [{ id, text, kind: "text" as const }],
    },
  });
  const [a, b] = [itemOf("a.1.1", one), itemOf(otherId, other)];
  const same = findSameTexts([a, b]);
  expect(same.get(a)?.has(b)).toBe(same.get(b)?.has(a));
  return same.get(a)?.has(b);
}

describe("the same text", () => {
  it("is not two stanzas of one section that share a refrain", () => {
    const [first, second] = [`${FERRY} ${ORCHARD}`, `${GULLS} ${ORCHARD}`];
    expect(areSame(first, second, "a.1.2")).toBe(false);
    expect(areSame(first, second, "b.1.2")).toBe(true);
  });

  it("is found in another book's printing", () => {
    const reprinted = `${FERRY} ${GULLS}`.replace("harbour", "Harbor,");
    expect(areSame(`${FERRY} ${GULLS}`, reprinted)).toBe(true);
  });

  it("is found in an excerpt, however short", () => {
    expect(areSame(GULLS, `${FERRY} ${GULLS} ${ORCHARD}`)).toBe(true);
    expect(areSame("The ferry leaves.", FERRY)).toBe(true);
  });

  it("is found where two excerpts of a paragraph share one sentence", () => {
    expect(
      areSame(`${ORCHARD} ${SIGN_OFF}`, `${SIGN_OFF} ${WORKSHOP}`, "a.1.1")
    ).toBe(true);
  });

  it("is not found in a shared closing formula", () => {
    expect(areSame(`${ORCHARD} ${SIGN_OFF}`, `${WORKSHOP} ${SIGN_OFF}`)).toBe(
      false
    );
  });

  it("is not found in different sentences of a paragraph", () => {
    expect(areSame(FERRY, GULLS, "a.1.1")).toBe(false);
  });
});
