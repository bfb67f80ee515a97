import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { launch, press, wait } from "@/test/launch";

const spoken = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

describe("VoiceOver", () => {
  it("hears the month that a step leads to, and nothing on opening", async () => {
    await launch({ link: "calendar" });
    expect(spoken()).toEqual([]);
    await press("Next month");
    expect(spoken()).toEqual([expect.stringMatching(/^Sulṭán.*19 Jan/)]);
  });

  it("hears once that an entry is too long, however much more is typed", async () => {
    await launch({ link: "entry" });
    for (const length of [20_001, 20_002]) {
      fireEvent.changeText(
        screen.getByLabelText("Your reflection"),
        "a".repeat(length)
      );
      await wait();
    }
    expect(spoken()).toEqual([expect.stringMatching(/^over the limit/)]);
  });

  it("hears a lesson completed and undone", async () => {
    await launch({ link: "study/pilgrimage/setting-out" });
    await press("Mark complete");
    await press("Undo");
    expect(spoken()).toEqual(["Lesson complete", "Lesson reopened"]);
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
