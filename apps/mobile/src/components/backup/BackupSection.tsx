import { type LayoutChangeEvent, Platform, View } from "react-native";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { useSettings } from "@/lib/db/settings";
import { RestoreProblem, RestoreReview } from "./RestoreReview";
import { useDateOf } from "./useDateOf";
import { CHECK_DOWNLOAD, useMakeBackup } from "./useMakeBackup";
import { useRestore } from "./useRestore";

export function BackupSection({ scrollTo }: { scrollTo: (y: number) => void }) {
  const { lastBackupAt } = useSettings();
  const dateOf = useDateOf();
  const backup = useMakeBackup();
  const restore = useRestore();
  const isBusy = backup.isBusy || restore.isBusy;

  const rows = [
    {
      title: "Make a backup",
      caption: lastBackupAt
        ? `Last made on ${dateOf(lastBackupAt)}`
        : "None made yet",
      onPress: backup.save,
    },
    { ...CHECK_DOWNLOAD, onPress: backup.checkDownload },
    {
      title: "Share a backup",
      caption: "Sends a copy to another app. It is not counted as made",
      onPress: Platform.OS === "web" ? null : backup.share,
    },
    {
      title: "Restore from a backup",
      caption: "Shows what it will change first",
      onPress: restore.choose,
    },
  ];

  // The review is taller than the rows that it replaces, and its buttons come last.
  function revealReview({ nativeEvent }: LayoutChangeEvent) {
    if (restore.pending || restore.problem) {
      scrollTo(nativeEvent.layout.y);
    }
  }

  return (
    <View onLayout={revealReview}>
      <Group
        note="Your data is kept out of cloud backups, so this file is the way to a new phone. Keep a copy off this device. Anyone who holds it can read it, journal included."
        title="Backup"
      >
        {restore.problem ? (
          <View className="p-4">
            <RestoreProblem restore={restore} />
          </View>
        ) : null}
        {restore.pending ? (
          <View className="p-4">
            <RestoreReview pending={restore.pending} restore={restore} />
          </View>
        ) : (
          rows.map(
            (row) =>
              row.onPress && <Row disabled={isBusy} key={row.title} {...row} />
          )
        )}
      </Group>
    </View>
  );
}
