import { isEveningFirst } from "@devotional/practice";
import Info from "lucide-react-native/icons/info";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Group } from "@/components/ui/card";
import { TimeRow } from "@/components/ui/time-row";
import { useSpokenChange } from "@/hooks/useSpokenChange";
import { useSaveSettings, useSettings } from "@/lib/db/settings";
import { OCCASIONS } from "./occasions";

const EVENING_FIRST = "Your Evening is not after your Morning";

export function DevotionTimes({ title }: { title?: string }) {
  const settings = useSettings();
  const save = useSaveSettings();
  const isReversed = isEveningFirst(settings);
  useSpokenChange(isReversed ? EVENING_FIRST : null);
  return (
    <View>
      <Group title={title}>
        {(["morning", "evening"] as const).map((occasion) => {
          const { name, icon, accent } = OCCASIONS[occasion];
          const setting = `${occasion}Time` as const;
          return (
            <TimeRow
              accent={accent}
              icon={icon}
              key={occasion}
              onChange={(time) => save({ [setting]: time })}
              title={name}
              value={settings[setting]}
            />
          );
        })}
      </Group>
      <View aria-live="polite">
        {isReversed ? (
          <View className="pt-3">
            <Banner
              accent="dawn"
              icon={Info}
              message="That may suit your days. If not, change one of the times."
              title={EVENING_FIRST}
            />
          </View>
        ) : null}
      </View>
    </View>
  );
}
