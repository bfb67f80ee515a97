import { FlashList } from "@shopify/flash-list";
import { createAnimatedComponent } from "react-native-reanimated";

/** A FlashList that takes a Reanimated scroll handler. The cast keeps its item type. */
export const AnimatedList = createAnimatedComponent(
  FlashList
) as unknown as typeof FlashList;
