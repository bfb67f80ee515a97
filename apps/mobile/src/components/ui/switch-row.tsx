import { View } from "react-native";
import { cn } from "@/lib/theme/cn";
import { Row } from "./row";

interface Props {
  caption?: string;
  disabled?: boolean;
  onChange: (value: boolean) => void;
  title: string;
  value: boolean;
}

function SwitchMark({ value, disabled }: Pick<Props, "disabled" | "value">) {
  const isLit = value && !disabled;
  return (
    <View
      className={cn(
        "h-8 w-13 justify-center rounded-full border-2 px-1",
        value ? "items-end" : "items-start",
        isLit ? "border-action bg-action" : "border-edge bg-well",
        disabled && "border-hairline"
      )}
    >
      <View
        className={cn(
          "size-5 rounded-full",
          isLit ? "bg-on-fill" : "bg-edge",
          disabled && "bg-hairline"
        )}
      />
    </View>
  );
}

/** The whole row is the switch, since the system's own is under 48 pt. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  return (
    <Row
      aria-checked={value}
      onPress={() => onChange(!value)}
      role="switch"
      trailing={<SwitchMark disabled={row.disabled} value={value} />}
      {...row}
    />
  );
}
