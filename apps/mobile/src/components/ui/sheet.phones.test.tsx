import BottomSheet from "@gorhom/bottom-sheet";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Sheet } from "./sheet";

/** A phone gives a touch to the topmost view that takes touches, however empty, and never to its siblings. */
function viewAboveTheSheet() {
  const inSheet = screen.UNSAFE_getByType(BottomSheet).findAllByType("View");
  return screen
    .UNSAFE_getByType(GestureHandlerRootView)
    .findAllByType("View")
    .findLast(
      (view) =>
        !inSheet.includes(view) &&
        StyleSheet.flatten(view.props.style)?.pointerEvents !== "box-none"
    );
}

it("closes at a tap above it, and not at one inside it", async () => {
  const onClose = jest.fn();
  render(
    <Sheet isOpen onClose={onClose} title="Note">
      {null}
    </Sheet>
  );
  fireEvent(await screen.findByText("Note"), "responderRelease");
  expect(onClose).not.toHaveBeenCalled();

  fireEvent(viewAboveTheSheet(), "responderRelease");
  expect(onClose).toHaveBeenCalledTimes(1);
});
