import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View, type ViewProps } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useTextScale } from "@/lib/device/text-scale";
import { compassAdvice, isWarning } from "./advice";
import type { CompassState } from "./session";

/** A title and two lines. Larger text takes both taller lines and more of them. */
const HEIGHT = 76;

/** Keeps one height whatever it says, so that what lies beneath stays put. */
export function AdviceText({
  state,
  liveRegion,
}: {
  state: CompassState;
  liveRegion: ViewProps;
}) {
  const { title, message } = compassAdvice(state);
  const minHeight = HEIGHT * Math.max(1, useTextScale()) ** 2;
  const isFacing = state.kind === "facing";
  const warns = isWarning(state);
  const tone = isFacing ? "good" : "ink";
  return (
    <View className="items-center gap-0.5" style={{ minHeight }}>
      <View className="max-w-full flex-row items-center gap-2" {...liveRegion}>
        {isFacing ? <Icon icon={Check} size={24} tone="good" /> : null}
        {warns ? <Icon icon={TriangleAlert} size={22} tone="dawn" /> : null}
        <Text
          className="shrink text-center tabular-nums"
          tone={warns ? "dawn" : tone}
          variant="title"
        >
          {title}
        </Text>
      </View>
      <Text className="max-w-88 text-center tabular-nums" variant="caption">
        {message}
      </Text>
    </View>
  );
}
