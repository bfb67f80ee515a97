import type { SalvageReport } from "@devotional/storage";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

const TITLES = {
  entries: "Journal entries",
  drafts: "Drafts",
  devotions: "Devotions",
  marks: "Highlights, notes and bookmarks",
  noteDrafts: "Drafts of notes",
  lessons: "Finished lessons",
  positions: "Places in books",
  settings: "Settings",
} satisfies Partial<Record<keyof SalvageReport, string>>;

type Kind = keyof typeof TITLES;

function outcomeOf(kind: Kind, { saved, partial, lost }: SalvageReport[Kind]) {
  if (kind === "settings") {
    return saved > 0 ? "Saved" : "Please choose them again";
  }
  return [
    `${saved} saved`,
    partial > 0 && `${partial} with a gap marked […]`,
    lost === null && "any others could not be read",
    lost && `${lost} could not be read`,
  ]
    .filter(Boolean)
    .join(", ");
}

interface Props {
  onClose: () => void;
  report: SalvageReport;
}

export function SalvageNotice({ report, onClose }: Props) {
  const kinds = (Object.keys(TITLES) as Kind[]).filter(
    (kind) => report[kind].saved > 0 || report[kind].lost !== 0
  );
  const isWhole = kinds.every(
    (kind) => report[kind].lost === 0 && report[kind].partial === 0
  );
  return (
    <Sheet isOpen onClose={onClose} title="Your saved data was damaged">
      <View className="gap-4">
        <Text tone="ink-soft">
          {isWhole
            ? "All of it has been copied into a fresh file, and nothing was lost. This is a good time to make a backup."
            : "What could be read has been copied into a fresh file. If you have a backup, restore it to bring back the rest."}
        </Text>
        <Group note="The damaged file is kept on this device.">
          {kinds.map((kind) => (
            <Row
              caption={outcomeOf(kind, report[kind])}
              key={kind}
              title={TITLES[kind]}
            />
          ))}
        </Group>
        <Button label="Continue" onPress={onClose} />
      </View>
    </Sheet>
  );
}
