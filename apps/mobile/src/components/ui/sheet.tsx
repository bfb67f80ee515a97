import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { Fragment, type ReactNode } from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ReduceMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useColor } from "@/lib/theme/colors";
import { DoubleTapShield } from "./double-tap";
import { IconButton } from "./icon-button";
import { AboveKeyboard } from "./keyboard";
import { Text } from "./text";
import { TextField, type TextFieldProps } from "./text-field";

// The web honours "box-none" only from a style sheet.
const styles = StyleSheet.create({
  passThrough: { pointerEvents: "box-none" },
});
const RISE = { duration: 240 };
// The library's own unanimated opening can leave the sheet below the screen.
const APPEAR = { duration: 1 };

// On iOS the library lifts the sheet itself, once its own input has the focus.
const KeyboardSpace = Platform.OS === "android" ? AboveKeyboard : Fragment;

// The library's input calls a method on blur that react-native-web lacks.
const SheetInput = Platform.OS === "web" ? undefined : BottomSheetTextInput;

/** The TextField to use inside a Sheet. */
export function SheetTextField(props: TextFieldProps) {
  return <TextField Input={SheetInput} {...props} />;
}

function Surface() {
  return (
    <View className="pointer-events-none absolute inset-0 rounded-t-hero bg-surface" />
  );
}

/** Hidden from screen readers, which have the Close button. */
function Handle() {
  return (
    <View aria-hidden className="items-center py-2.5">
      <View className="h-1 w-9 rounded-full bg-edge" />
    </View>
  );
}

interface Props {
  children: ReactNode;
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

/**
 * Fits its content, and scrolls when that is too tall. The Modal around it
 * answers Android's back button and Escape, and keeps focus and screen readers inside.
 */
export function Sheet({ isOpen, title, onClose, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const reduceMotion = useReducedMotion();
  return (
    <Modal
      animationType={reduceMotion ? "none" : "fade"}
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      transparent
      visible={isOpen}
    >
      {/* On Android a Modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={{ flex: 1, backgroundColor: useColor("scrim") }}
      >
        <View
          aria-hidden
          className="absolute inset-0"
          onResponderRelease={onClose}
          onStartShouldSetResponder={() => true}
        />
        <KeyboardSpace>
          <View
            // A browser would scroll the library's hidden overflow to reach a focused control.
            className="web:*:overflow-clip! w-full max-w-page flex-1 self-center"
            style={[styles.passThrough, { marginTop: top + 16 }]}
          >
            <BottomSheet
              accessibilityLabel={null}
              accessibilityRole={null}
              accessible={false}
              android_keyboardInputMode="adjustResize"
              animationConfigs={reduceMotion ? APPEAR : RISE}
              backgroundComponent={Surface}
              // Only the handle drags it, so scrolling a long note never does.
              enableContentPanningGesture={false}
              enableOverDrag={false}
              enablePanDownToClose
              handleComponent={Handle}
              keyboardBlurBehavior="restore"
              onClose={onClose}
              overrideReduceMotion={ReduceMotion.Never}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  style={{
                    paddingBottom: bottom + 20,
                    paddingLeft: left + 20,
                    paddingRight: right + 20,
                  }}
                >
                  <View className="-mr-3 flex-row items-center">
                    <Text className="flex-1 py-2" level={1} variant="heading">
                      {title}
                    </Text>
                    <IconButton icon={X} label="Close" onPress={onClose} />
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardSpace>
        <DoubleTapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}
