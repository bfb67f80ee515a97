import { formatCivil } from "@devotional/almanac";
import type { Devotion } from "@devotional/library";
import {
  canCelebrate,
  canRecord,
  completionTime,
  type DevotionKey,
  SELF_ACCOUNT,
  wakingDate,
} from "@devotional/practice";
import type { DevotionLog } from "@devotional/storage";
import { StackActions, useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Scale from "lucide-react-native/icons/scale";
import { useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { toast } from "sonner-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TOP_BAR_TOASTER } from "@/components/ui/toaster";
import { useMoment, useToday } from "@/hooks/useMoment";
import { usePlace } from "@/hooks/usePlace";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { useCompleteDevotion, useUndoDevotion } from "@/lib/db/devotions";
import { readMoment } from "@/lib/device/clock";
import { tapForCompletion } from "@/lib/device/haptics";
import { notify } from "@/lib/notify";
import { OCCASIONS } from "./occasions";

const TOAST = { id: "devotion-complete", toasterId: TOP_BAR_TOASTER };
const BOTH_KEPT = "Morning and evening, both kept.";

interface CompletedProps {
  isFullDay: boolean;
  log: DevotionLog;
  texts: Devotion;
}

function Completed({ log, texts, isFullDay }: CompletedProps) {
  const navigation = useNavigation();
  const showTime = useTimeFormat();
  const { localDate: date, occasion } = log;
  const isPast = date < wakingDate(useMoment());
  const [isFromDay] = useState(
    () => navigation.getState()?.routes.at(-2)?.name === "Day"
  );
  const { name, accent } = OCCASIONS[occasion];
  const time = completionTime(log);
  const undoDevotion = useUndoDevotion({ date, occasion });

  async function undo() {
    if (await undoDevotion()) {
      toast.dismiss(TOAST.id);
      AccessibilityInfo.announceForAccessibility(`${name} devotion undone`);
    }
  }

  const leave = () =>
    navigation.dispatch(
      isFromDay
        ? StackActions.pop()
        : StackActions.popTo("Tabs", { screen: "Today" })
    );

  return (
    <View className="gap-3">
      <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between">
        <View className="max-w-full flex-row items-center gap-3 py-1">
          <Icon icon={Check} tone={accent} />
          <View className="shrink">
            <Text tone={accent} variant="strong">
              {time ? `Completed at ${showTime(time)}` : "Completed"}
            </Text>
            {isFullDay ? <Text variant="caption">{BOTH_KEPT}</Text> : null}
          </View>
        </View>
        <Button label="Undo" onPress={undo} variant="plain" />
      </View>
      <Button
        icon={NotebookPen}
        label="Write a reflection"
        onPress={() =>
          navigation.navigate("Entry", { passage: texts.quote.reference })
        }
        variant="outline"
      />
      {occasion === "evening" && !isPast ? (
        <Button
          icon={Scale}
          label="Bring the day to account"
          onPress={() =>
            navigation.navigate("Entry", {
              passage: SELF_ACCOUNT.reference,
              question: SELF_ACCOUNT.questionId,
            })
          }
          variant="outline"
        />
      ) : null}
      <Button
        label={isFromDay ? "Back to that day" : "Back to Today"}
        onPress={leave}
        variant="plain"
      />
    </View>
  );
}

interface Props {
  devotion: DevotionKey;
  /** Its date's. */
  logs: DevotionLog[];
  onCelebrate: () => void;
  texts: Devotion;
}

/** What follows the prayer: the button that records it, or its record. */
export function DevotionFooter({ devotion, texts, logs, onCelebrate }: Props) {
  const { date, occasion } = devotion;
  const { name, accent } = OCCASIONS[occasion];
  const today = useToday();
  const [openedOn] = useState(today);
  const place = usePlace();
  const log = logs.find((each) => each.occasion === occasion);
  const isOtherDone = logs.some((each) => each.occasion !== occasion);

  const complete = useCompleteDevotion(devotion, () => {
    tapForCompletion();
    if (!isOtherDone) {
      notify(`${name} devotion complete`, TOAST);
    } else if (canCelebrate(devotion, { moment: readMoment(), place })) {
      onCelebrate();
    } else {
      AccessibilityInfo.announceForAccessibility(BOTH_KEPT);
    }
  });

  if (log) {
    return <Completed isFullDay={isOtherDone} log={log} texts={texts} />;
  }
  if (!canRecord({ date, openedOn, today })) {
    return (
      <Text className="text-center" tone="ink-soft">
        This devotion can be marked complete from {formatCivil(date)}.
      </Text>
    );
  }
  return (
    <Button
      className="min-h-14 rounded-card"
      label="Mark complete"
      onPress={() => complete(texts)}
      variant={accent}
    />
  );
}
