import { describe, expect, it } from "vitest";
import { placeInView } from "./place-in-view";

const place = ({ top, isReading = false, isAtEnd = false, index = 2 }) =>
  placeInView({
    viewport: { top, height: 600, isAtEnd },
    bottoms: [200, 400, 600, 800, 1000, 1200],
    landing: { index, top: index * 200 },
    isReading,
  });

describe("the place to remember", () => {
  it("is left alone while a visitor looks about or goes back", () => {
    expect(place({ top: 400 })).toBeNull();
    expect(place({ top: 550 })).toBeNull();
    expect(place({ top: 0 })).toBeNull();
  });

  it("moves once a visitor reads on", () => {
    expect(place({ top: 620 })).toBe(3);
  });

  it("follows a reader both ways, passing over a paragraph's last line", () => {
    expect(place({ top: -80, isReading: true })).toBe(0);
    expect(place({ top: 580, isReading: true })).toBe(3);
  });

  it("does not step back from a last paragraph that cannot reach the top", () => {
    expect(place({ top: 700, isReading: true, isAtEnd: true, index: 5 })).toBe(
      5
    );
  });
});
