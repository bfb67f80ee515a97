import BottomSheet from "@gorhom/bottom-sheet";
import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Sheet } from "./sheet";

// A phone gives a touch to the topmost view, however empty, and never to its siblings.
it("lets a tap above it reach the scrim", async () => {
  render(
    <Sheet isOpen onClose={jest.fn()} title="Note">
      {null}
    </Sheet>
  );
  await screen.findByText("Note");
  const root = screen.UNSAFE_getByType(GestureHandlerRootView);
  const layers = root
    .findAllByType("View")
    .filter((view) => view.findAllByType(BottomSheet).length > 0)
    .slice(1);
  expect(
    layers.map(({ props }) => StyleSheet.flatten(props.style).pointerEvents)
  ).toEqual(["box-none", "box-none"]);
});
