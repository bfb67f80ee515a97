import { type LayoutChangeEvent, Platform, View } from "react-native";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { useSettings } from "@/lib/db/settings";
import { RestoreProblem, RestoreReview } from "./RestoreReview";
import { SetAsideRow } from "./SetAsideRow";
import { useDateOf } from "./useDateOf";
import { CHECK_DOWNLOAD, useMakeBackup } from "./useMakeBackup";
import { useRestore } from "./useRestore";

export function BackupSection({ scrollTo }: { scrollTo: (y: number) => void }) {
  const { lastBackupAt } = useSettings();
  const dateOf = useDateOf();
  const backup = useMakeBackup();
  const restore = useRestore();
  const isBusy = backup.isBusy || restore.isBusy;

  // The review is taller than the row that it replaces, and its buttons come last.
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
        <Row
          caption={
            lastBackupAt
              ? `Last made on ${dateOf(lastBackupAt)}`
              : "None made yet"
          }
          disabled={isBusy}
          onPress={backup.save}
          title="Make a backup"
        />
        {backup.checkDownload ? (
          <Row
            {...CHECK_DOWNLOAD}
            disabled={isBusy}
            onPress={backup.checkDownload}
          />
        ) : null}
        {Platform.OS === "web" ? null : (
          <Row
            caption="Sends a copy to another app. It is not counted as made"
            disabled={isBusy}
            onPress={backup.share}
            title="Share a backup"
          />
        )}
        {restore.problem ? (
          <View className="p-4">
            <RestoreProblem restore={restore} />
          </View>
        ) : null}
        {restore.isDamaged ? <SetAsideRow /> : null}
        {/* In the row's place, so that it appears where the user is looking. */}
        {restore.pending ? (
          <View className="p-4">
            <RestoreReview pending={restore.pending} restore={restore} />
          </View>
        ) : (
          <Row
            caption="Shows what it will change first"
            disabled={isBusy}
            onPress={restore.choose}
            title="Restore from a backup"
          />
        )}
      </Group>
    </View>
  );
}
