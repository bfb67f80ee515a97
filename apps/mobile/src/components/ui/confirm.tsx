import { Alert } from "react-native";
import type { Question } from "./question";

export const confirm = ({
  title,
  message,
  action,
}: Question): Promise<boolean> =>
  new Promise((answer) => {
    Alert.alert(
      title,
      message,
      [
        { text: "Cancel", style: "cancel", onPress: () => answer(false) },
        { text: action, style: "destructive", onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) }
    );
  });
