import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

// Lets a tap through to what lies beneath, such as a sheet's scrim.
const STYLE = { flex: 1, pointerEvents: "box-none" } as const;

/** Shrinks a whole screen to the space above the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={STYLE}>
      {children}
    </KeyboardAvoidingView>
  );
}
