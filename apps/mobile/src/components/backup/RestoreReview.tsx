import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useState } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { reviewSections } from "./review-lines";
import { useDateOf } from "./useDateOf";
import type { PendingRestore, Restore } from "./useRestore";

const UNLOCKED = {
  icon: LockOpen,
  title: "Your journal will not be locked here",
};
const LOCK_NOTICES = {
  available: {
    icon: Lock,
    title: "The journal lock will be switched on",
    message: "It was on when this backup was made.",
  },
  "no-passcode": {
    ...UNLOCKED,
    message:
      "It was locked in this backup, but this phone has no passcode. Set one, then switch the lock on in Settings.",
  },
  browser: {
    ...UNLOCKED,
    message: "It was locked in this backup, but the lock needs the phone app.",
  },
};

interface Props {
  pending: PendingRestore;
  restore: Restore;
}

export function RestoreReview({
  pending: { backup, preview, lock },
  restore: { isBusy, apply, cancel },
}: Props) {
  const [withSettings, setWithSettings] = useState(true);
  const dateOf = useDateOf();
  const sections = reviewSections(preview.counts);
  const action = backup.isDamaged ? "Add" : "Restore";
  return (
    <View aria-live="polite" className="gap-2">
      <Text level={2} variant="strong">
        {backup.isDamaged
          ? "Damaged backup"
          : `Backup of ${dateOf(backup.createdAt)}`}
      </Text>
      {backup.isDamaged ? (
        <Text variant="caption">
          Some of its words or dates may be wrong. Nothing that you have will be
          replaced or removed.
        </Text>
      ) : null}
      {sections.length === 0 ? (
        <Text variant="caption">
          All the entries, devotions and marks in it are already on this device,
          or have been changed here since.
        </Text>
      ) : null}
      {sections.map(({ heading, lines }) => (
        <View
          className="gap-0.5 rounded-control bg-well px-3 py-2"
          key={heading}
        >
          <Text variant="caption">{heading}</Text>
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
      ))}
      {lock ? <Banner accent="dawn" {...LOCK_NOTICES[lock]} /> : null}
      {preview.changesSettings ? (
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
          onPress={cancel}
          variant="outline"
        />
        <Button
          className="grow"
          disabled={isBusy}
          label={isBusy ? "Restoring…" : action}
          onPress={() => apply(withSettings)}
        />
      </View>
    </View>
  );
}

export function RestoreProblem({
  restore: { problem, reviewDamaged },
}: Pick<Props, "restore">) {
  return (
    <View className="gap-3">
      <Text role="alert" tone="danger" variant="caption">
        {problem} Nothing has been changed.
      </Text>
      {reviewDamaged ? (
        <Button
          label="Add what it still holds"
          onPress={reviewDamaged}
          variant="outline"
        />
      ) : null}
    </View>
  );
}
