import { cn } from "./cn";

describe("joining class names", () => {
  it("lets a later face replace an earlier one", () => {
    expect(cn("font-regular", "font-medium")).toBe("font-medium");
    expect(cn("font-semibold", "font-scripture")).toBe("font-scripture");
  });

  it("keeps a size beside a colour", () => {
    expect(cn("text-caption text-ink-soft", "text-dawn")).toBe(
      "text-caption text-dawn"
    );
  });
});
