import { useFocusEffect } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useCallback, useEffect } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Loading } from "@/components/ui/query-state";
import { useJournalLock } from "@/hooks/useJournalLock";
import { useClearJournalCache } from "@/lib/db/journal";
import { lockDevice } from "@/lib/device/lock";

interface Props {
  children: ReactNode;
  /** Sets what is shown in their place in the screen's own bar and margins. */
  frame: (content: ReactNode) => ReactNode;
}

/** Its children exist only while the journal is unlocked. */
export function JournalGate({ children, frame }: Props) {
  const { access, isOn, unlock } = useJournalLock();
  const clearJournalCache = useClearJournalCache();

  // Arriving here prompts. Returning to the app does not, or a cancel would loop.
  useFocusEffect(
    useCallback(() => {
      if (isOn) {
        unlock();
        return lockDevice.hideFromSwitcher();
      }
    }, [isOn, unlock])
  );

  useEffect(() => {
    if (access === "locked") {
      clearJournalCache();
    }
  }, [access, clearJournalCache]);

  if (access === "checking") {
    return frame(<Loading />);
  }
  if (access === "locked") {
    return frame(
      <EmptyState
        icon={Lock}
        message="Unlock it with your face, fingerprint or passcode."
        title="Your journal is locked"
      >
        <Button label="Unlock" onPress={unlock} />
      </EmptyState>
    );
  }
  const isCovered = access === "covered";
  return (
    <View className="flex-1">
      <View aria-hidden={isCovered} className="flex-1" collapsable={false}>
        {children}
      </View>
      {isCovered ? (
        <View className="absolute inset-0 items-center justify-center bg-page">
          <Icon icon={Lock} size={32} />
        </View>
      ) : null}
    </View>
  );
}
