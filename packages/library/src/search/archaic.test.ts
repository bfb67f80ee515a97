import { describe, expect, it } from "vitest";
import { modernForms } from "./archaic";

describe("modernForms", () => {
  it.each([
    ["walketh", "walks"],
    ["loveth", "loves"],
    ["sitteth", "sits"],
    ["calleth", "calls"],
    ["crieth", "cries"],
    ["seeth", "sees"],
    ["goeth", "goes"],
    ["wisheth", "wishes"],
    ["knowest", "know"],
    ["deniest", "deny"],
    ["hath", "has"],
  ])("gives %s as %s", (archaic, modern) => {
    expect(modernForms(archaic)).toContain(modern);
  });

  it("does not turn one word into another", () => {
    expect(modernForms("hateth")).toEqual(["hates"]);
    for (const word of ["priest", "forest", "best", "teeth", "constructor"]) {
      expect(modernForms(word)).toEqual([]);
    }
  });
});
