import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo, Animated, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { Sky } from "./Sky";

const FADE_MS = 300;
const HOLD_MS = 2400;
const LINE = "A full day";

/** Dawn and dusk meet for a moment; a tap ends it sooner. */
export function FullDay({ onEnd }: { onEnd: () => void }) {
  const [opacity] = useState(() => new Animated.Value(0));
  const duration = useReducedMotion() ? 0 : FADE_MS;
  const end = useEffectEvent(onEnd);

  useEffect(() => AccessibilityInfo.announceForAccessibility(LINE), []);

  useEffect(() => {
    const fadeTo = (toValue: number, delay: number) =>
      Animated.timing(opacity, {
        toValue,
        delay,
        duration,
        useNativeDriver: process.env.EXPO_OS !== "web",
      });
    const animation = Animated.sequence([fadeTo(1, 0), fadeTo(0, HOLD_MS)]);
    animation.start(({ finished }) => finished && end());
    return () => animation.stop();
  }, [opacity, duration]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
      <Touchable
        accessibilityHint="Dismisses this message"
        className="flex-1 items-center justify-center bg-linear-to-b from-dusk-wash to-dawn-wash p-8 active:opacity-100"
        onPress={onEnd}
      >
        <Sky />
        <View className="mt-8 gap-1">
          <Text className="text-center" variant="title">
            {LINE}
          </Text>
          <Text className="text-center" tone="ink-soft">
            Begun and ended in remembrance.
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}
