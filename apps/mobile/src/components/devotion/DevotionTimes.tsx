import { Group } from "@/components/ui/card";
import { TimeRow } from "@/components/ui/time-row";
import { useSaveSettings, useSettings } from "@/lib/db/settings";
import { OCCASIONS } from "./occasions";

export function DevotionTimes({ title }: { title?: string }) {
  const settings = useSettings();
  const save = useSaveSettings();
  return (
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
  );
}
