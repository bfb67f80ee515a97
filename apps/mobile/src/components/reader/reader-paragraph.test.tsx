import { parseQuery } from "@devotional/library/search";
import { render, screen } from "@testing-library/react-native";
import { ReaderParagraph } from "./ReaderParagraph";

jest.mock("@/lib/db/settings", () => ({
  useSettings: () => ({ textSize: 18 }),
}));

const SETS_LINE_HEIGHT =
  /(^| )(leading-|text-(label|caption|body|heading|title|figure))/;

it("leaves the line height to the paragraph, since iOS takes it from the first span", () => {
  render(
    <ReaderParagraph
      marks={{ colour: "green" }}
      paragraph={{ kind: "text", printedNumber: "12", text: "A garden." }}
    />
  );
  for (const span of ["12", "A garden."]) {
    expect(screen.getByText(span).props.className).not.toMatch(
      SETS_LINE_HEIGHT
    );
  }
});

it("sets verse a line at a time, and marks a phrase across its lines", () => {
  const lines = ["The rain has come", "to the garden,", "and to the field."];
  render(
    <ReaderParagraph
      paragraph={{ kind: "verse", text: lines.join("\n") }}
      query={parseQuery("has come to the")}
    />
  );
  for (const line of lines) {
    expect(screen.getByText(line)).toBeOnTheScreen();
  }
  expect(
    screen.getAllByTestId("match").map(({ props }) => props.children)
  ).toEqual(["has come", "to the"]);
});
