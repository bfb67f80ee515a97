import { EntryList } from "@/components/journal/EntryList";
import { JournalGate } from "@/components/journal/JournalGate";
import { TabScreen } from "@/components/ui/screen";

export function JournalScreen() {
  return (
    <JournalGate
      frame={(content) => <TabScreen title="Journal">{content}</TabScreen>}
    >
      <EntryList />
    </JournalGate>
  );
}
