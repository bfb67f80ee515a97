import { Row } from "./row";
import { SwitchMark } from "./switch-mark";

interface Props {
  caption?: string;
  disabled?: boolean;
  onChange: (value: boolean) => void;
  title: string;
  value: boolean;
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
