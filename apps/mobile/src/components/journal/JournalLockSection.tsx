import { Group } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLockSetting } from "./useLockSetting";

const CAPTIONS = {
  available: "Opens with your face, fingerprint or passcode",
  "no-passcode": "Set a passcode on this phone first",
  browser: "Needs the phone app",
};

export function JournalLockSection() {
  const { isOn, availability, setOn } = useLockSetting();
  return (
    <Group
      note="The lock keeps out someone who picks up your phone. It is a gate, and does not encrypt your entries."
      title="Journal"
    >
      <SwitchRow
        caption={availability && CAPTIONS[availability]}
        disabled={!isOn && availability !== "available"}
        onChange={setOn}
        title="Lock the journal"
        value={isOn}
      />
    </Group>
  );
}
