import type { RestorePreview } from "@devotional/storage/backup";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";

type Kind = keyof RestorePreview["counts"];

const NAMES: [Kind, one: string, many: string][] = [
  ["entries", "journal entry", "journal entries"],
  [
    "earlierVersions",
    "earlier version of an entry, kept beside it",
    "earlier versions of entries, kept beside them",
  ],
  ["drafts", "draft", "drafts"],
  ["devotions", "completed devotion", "completed devotions"],
  ["marks", "highlight, note or bookmark", "highlights, notes and bookmarks"],
  ["noteDrafts", "unsaved note", "unsaved notes"],
  ["positions", "place in a book", "places in books"],
  ["lessons", "completed lesson", "completed lessons"],
];

interface Props {
  isBusy: boolean;
  madeOn: string;
  onCancel: () => void;
  onRestore: (withSettings: boolean) => void;
  preview: RestorePreview;
}

export function RestoreReview({
  preview: { counts, changesSettings },
  madeOn,
  isBusy,
  onRestore,
  onCancel,
}: Props) {
  const [withSettings, setWithSettings] = useState(true);
  const lines = NAMES.filter(([kind]) => counts[kind] > 0).map(
    ([kind, one, many]) =>
      `${counts[kind].toLocaleString("en-GB")} ${counts[kind] === 1 ? one : many}`
  );
  return (
    <View aria-live="polite" className="gap-2 p-4">
      <View>
        <Text level={3} variant="strong">
          Backup of {madeOn}
        </Text>
        <Text variant="caption">
          {lines.length > 0
            ? "Keeps what you have, and adds or updates:"
            : "All the entries, devotions and marks in it are already on this device."}
        </Text>
      </View>
      {lines.length > 0 ? (
        <View className="gap-0.5 rounded-control bg-well px-3 py-2">
          {lines.map((line) => (
            <Text
              className="font-medium"
              key={line}
              tone="ink"
              variant="caption"
            >
              {line}
            </Text>
          ))}
        </View>
      ) : null}
      {changesSettings ? (
        <View className="-mx-4">
          <SwitchRow
            caption="Place, times, reminders, theme"
            onChange={setWithSettings}
            title="Use its settings too"
            value={withSettings}
          />
        </View>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          disabled={isBusy}
          label="Cancel"
          onPress={onCancel}
          variant="outline"
        />
        <Button
          className="grow"
          disabled={isBusy}
          label={isBusy ? "Restoring…" : "Restore"}
          onPress={() => onRestore(withSettings)}
        />
      </View>
    </View>
  );
}
