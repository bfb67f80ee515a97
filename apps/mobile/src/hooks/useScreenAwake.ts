import { useFocusEffect } from "@react-navigation/native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useCallback, useId } from "react";

/** Keeps the screen on while this screen is in front, where the system allows. */
export function useScreenAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const activation = activateKeepAwakeAsync(tag).then(
        () => true,
        () => false
      );
      return () => {
        activation
          .then((isActive) => (isActive ? deactivateKeepAwake(tag) : undefined))
          .catch(() => undefined);
      };
    }, [tag])
  );
}
