import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { countWords, splitSentences } from "./sentences";

const SEEDED = { seed: 19 };
const split = (text: string) => splitSentences(text).map((part) => part.trim());

describe("splitSentences", () => {
  it.each([
    ["stops of each kind", ["It rains.", "Does it?", "It does!", "Come in."]],
    ["an invocation", ["O Keeper of Bees! Mind the hive.", "It swarms."]],
    ["an invocation in capitals", ["O KEEPER! Mind the hive.", "Go."]],
    ["a chain of invocations", ["Go.", "Say: O cook! O baker! Rise.", "Eat."]],
    ["an exclamation mid-sentence", ["Alas! the milk is spilt.", "Mop it."]],
    ["an interjection", ["I looked, and lo! Tea was laid.", "We sat."]],
    ["a whole quotation", ["She said: “Sit. Eat.”", "We sat."]],
    ["straight quotation marks", ['She said: "Sit. Eat."', "We sat."]],
    ["a quotation left open", ["“Sit down.", "Eat."]],
    ["closing marks", ["(It was ‘late.’)", "‘Alí left.", "Áron stayed."]],
    ["an ellipsis after a stop", ["It rained.…", "We left… Then ran."]],
    ["a spaced ellipsis", ["It rained. . . .", "We left."]],
    [
      "titles and initials",
      ["Dr. J. E. Fox saw Mt. Snow.", "So did I.", "Go."],
    ],
    ["an era", ["In 1260 A.H. Rain fell.", "It stopped."]],
    ["lines of verse", ["The tide is in.", "The boats are out."]],
  ])("handles %s", (_, sentences) => {
    expect(split(sentences.join(" "))).toEqual(sentences);
    expect(split(sentences.join("\n"))).toHaveLength(
      split(sentences.join(" ")).length
    );
  });

  it("loses nothing and gives no empty part, whatever the punctuation", () => {
    const token = fc.constantFrom(...'O Aa.!?…“”‘’"()\n', "Dr", ". ", " O ");
    fc.assert(
      fc.property(fc.string({ unit: token, maxLength: 60 }), (text) => {
        const parts = splitSentences(text);
        expect(parts.join("")).toBe(text);
        expect(parts).not.toContain("");
      }),
      { ...SEEDED, numRuns: 500 }
    );
  });

  it("finds again the sentences that a paragraph was made of", () => {
    const sentence = fc
      .tuple(
        fc.constantFrom("", "O Cook! ", "Say: O ye bakers! "),
        fc.constantFrom("Stir it", "‘Alí stirs", "Ask Mrs. B. Fox"),
        fc.constantFrom(".", "?", ".…", ": “Go. Now!”")
      )
      .map((parts) => parts.join(""));
    fc.assert(
      fc.property(fc.array(sentence), (sentences) => {
        expect(split(sentences.join(" "))).toEqual(sentences);
      }),
      SEEDED
    );
  });
});

it("counts words, not loose punctuation", () => {
  expect(countWords("“Well-kept … hives,” ‘Alí said — 19 times.")).toBe(6);
});
