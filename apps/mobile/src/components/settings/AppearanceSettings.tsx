import { TextSizeControl } from "@/components/scripture/TextSizeControl";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { SelectRow } from "@/components/ui/select-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useSaveSettings, useSettings } from "@/lib/db/settings";

const THEMES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function AppearanceSettings() {
  const { theme, textSize, hideStreak } = useSettings();
  const save = useSaveSettings();
  return (
    <Group title="Appearance">
      <SelectRow
        onChange={(chosen) => save({ theme: chosen })}
        options={THEMES}
        title="Theme"
        value={theme}
      />
      <Row
        caption={`${textSize} pt, for the Writings`}
        className="pr-1"
        title="Text size"
        trailing={<TextSizeControl />}
      />
      <SwitchRow
        caption="On Today and in widgets"
        onChange={(isShown) => save({ hideStreak: !isShown })}
        title="Show the streak"
        value={!hideStreak}
      />
    </Group>
  );
}
