import { aMark, seed } from "@devotional/storage/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Alert, DeviceEventEmitter, Modal } from "react-native";
import { launch, press, wait } from "@/test/launch";

const READER = "read?paragraphId=hidden-words.arabic-1.1";

const button = (name) => screen.queryByRole("button", { name });

/** Android gives the press to the topmost Modal's window, or else to the app. */
async function pressBack() {
  const modal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(({ props }) => props.visible);
  await act(() => {
    if (modal) {
      modal.props.onRequestClose();
    } else {
      DeviceEventEmitter.emit("hardwareBackPress");
    }
    return jest.advanceTimersByTimeAsync(0);
  });
  await wait(500);
}

describe("Android's back button", () => {
  it("closes the marks sheet first, and then the Reader", async () => {
    await launch({ link: READER });
    await press("Mark paragraph 1");
    expect(button("Add note")).toBeOnTheScreen();
    await pressBack();
    expect(button("Add note")).toBeNull();
    expect(button("Mark paragraph 1")).toBeOnTheScreen();
    await pressBack();
    expect(button("Mark paragraph 1")).toBeNull();
    expect(button(/^Morning/)).toBeOnTheScreen();
  });

  it("closes the note sheet, and keeps what was typed", async () => {
    await launch({ link: READER });
    await press("Mark paragraph 1");
    await press("Add note");
    fireEvent.changeText(screen.getByLabelText("Your note"), "Half a thought");
    await pressBack();
    expect(button("Save note")).toBeNull();
    expect(button("Half a thought")).toBeOnTheScreen();
  });

  it("closes a listed mark's sheet, and refuses the question above it", async () => {
    const alert = jest.spyOn(Alert, "alert");
    const mark = aMark({ kind: "note", noteText: "To learn" });
    await launch({
      link: "library",
      prepare: (storage) => seed(storage, { marks: [mark] }),
    });
    await press("Notes", "radio");
    await press(/^Change note/);
    await press("Delete note");
    const [[, , , { cancelable, onDismiss }]] = alert.mock.calls;
    expect(cancelable).toBe(true);
    await act(onDismiss);
    expect(button("Delete note")).toBeOnTheScreen();

    await pressBack();
    expect(button("Delete note")).toBeNull();
    expect(screen.getByText("To learn")).toBeOnTheScreen();
  });

  it("closes a devotion without completing it", async () => {
    await launch();
    await press(/^Morning/);
    expect(button("Mark complete")).toBeOnTheScreen();
    await pressBack();
    expect(button("Mark complete")).toBeNull();
    expect(button(/^Morning, .+, 06:00/)).toBeOnTheScreen();
  });
});
