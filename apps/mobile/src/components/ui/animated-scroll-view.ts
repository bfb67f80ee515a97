import Animated from "react-native-reanimated";

/** A named export, since Metro loads a default import even where it is never used. */
export const AnimatedScrollView = Animated.ScrollView;
