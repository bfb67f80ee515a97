import type { EntrySummary } from "@devotional/storage/journal";
import ArrowUp from "lucide-react-native/icons/arrow-up-to-line";
import LockOpen from "lucide-react-native/icons/lock-open";
import { View } from "react-native";
import { BackupNotice } from "@/components/backup/BackupNotice";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { LargeTitle } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { useJournalLock } from "@/hooks/useJournalLock";
import { EntryCard } from "./EntryCard";
import { QuestionCard } from "./QuestionCard";

interface Props {
  drafts: EntrySummary[];
  entries: EntrySummary[];
  onSearch: (query: string) => void;
  /** Given while the list begins at an earlier month. */
  onShowLatest?: () => void;
  query: string;
}

/** All that stands above the entries. A search clears the way for its results. */
export function JournalHeader({
  drafts,
  entries,
  query,
  onSearch,
  onShowLatest,
}: Props) {
  const { lacksPasscode } = useJournalLock();
  return (
    <View className="gap-3 pb-3">
      <LargeTitle title="Journal" />
      {lacksPasscode ? (
        <Banner
          accent="dawn"
          icon={LockOpen}
          message="This phone no longer has a passcode. Set one, and the lock will work again."
          title="Your journal is not locked"
        />
      ) : null}
      <SearchField label="Search" onChangeText={onSearch} value={query} />
      {onShowLatest ? (
        <Button
          icon={ArrowUp}
          label="Back to the latest"
          onPress={onShowLatest}
          variant="outline"
        />
      ) : null}
      {query.trim() === "" && !onShowLatest ? (
        <>
          <QuestionCard written={[...drafts, ...entries]} />
          <BackupNotice />
        </>
      ) : null}
      {drafts.map((draft) => (
        <EntryCard entry={draft} key={draft.id} />
      ))}
    </View>
  );
}
