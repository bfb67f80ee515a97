import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { launch, press } from "@/test/launch";

const spoken = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

describe("VoiceOver", () => {
  it("hears the month that a step leads to, and nothing on opening", async () => {
    await launch({ link: "calendar" });
    expect(spoken()).toEqual([]);
    await press("Next month");
    expect(spoken()).toEqual([expect.stringMatching(/^Sulṭán.*19 Jan/)]);
  });

  it("hears a field's error", async () => {
    await launch({ link: "settings/place" });
    await press("Coordinates", "radio");
    fireEvent.changeText(
      screen.getByLabelText("Latitude and longitude"),
      "95, 3"
    );
    await press("Use these coordinates");
    expect(spoken()).toEqual([expect.stringMatching(/^Latitude must be/)]);
  });
});
