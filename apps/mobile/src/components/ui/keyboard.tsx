import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

/** Shrinks a whole screen to the space above the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
