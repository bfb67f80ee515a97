import { clockIn, formatCivil } from "@devotional/almanac";
import { useAtomValue } from "jotai";
import { type LayoutChangeEvent, View } from "react-native";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useSpokenChange } from "@/hooks/useSpokenChange";
import { useSettings } from "@/lib/db/settings";
import { zoneAtom } from "@/lib/store/moment";
import { RestoreReview } from "./RestoreReview";
import { SetAsideRow } from "./SetAsideRow";
import { useMakeBackup } from "./useMakeBackup";
import { useRestore } from "./useRestore";

export function BackupSection({ scrollTo }: { scrollTo: (y: number) => void }) {
  const { lastBackupAt } = useSettings();
  const zone = useAtomValue(zoneAtom);
  const making = useMakeBackup();
  const restore = useRestore();
  const isBusy = making.isPending || restore.isBusy;
  const dateOf = (instant: string) =>
    formatCivil(clockIn({ instant: new Date(instant), zone }).date);
  useSpokenChange(
    restore.pending ? "The backup is ready to restore." : restore.problem
  );

  // The review is taller than the row that it replaces, and its buttons come last.
  function revealReview({ nativeEvent }: LayoutChangeEvent) {
    if (restore.pending) {
      scrollTo(nativeEvent.layout.y);
    }
  }

  return (
    <View onLayout={revealReview}>
      <Group
        note="Your data is kept out of cloud backups, so this file is the way to a new phone. Anyone who holds it can read it, journal included."
        title="Backup"
      >
        <Row
          caption={
            lastBackupAt
              ? `Last made on ${dateOf(lastBackupAt)}`
              : "None made yet"
          }
          disabled={isBusy}
          onPress={() => making.write()}
          title="Make a backup"
        />
        {restore.problem ? (
          <Text
            className="px-4 py-3"
            role="alert"
            tone="danger"
            variant="caption"
          >
            {restore.problem} Nothing has been changed.
          </Text>
        ) : null}
        {restore.isDamaged ? <SetAsideRow /> : null}
        {/* In the row's place, so that it appears where the user is looking. */}
        {restore.pending ? (
          <RestoreReview
            isBusy={isBusy}
            madeOn={dateOf(restore.pending.backup.createdAt)}
            onCancel={restore.cancel}
            onRestore={restore.apply}
            preview={restore.pending.preview}
          />
        ) : (
          <Row
            caption="Shows what it will add first"
            disabled={isBusy}
            onPress={restore.choose}
            title="Restore from a backup"
          />
        )}
      </Group>
    </View>
  );
}
