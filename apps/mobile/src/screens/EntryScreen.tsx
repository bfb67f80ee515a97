import { QUESTION_COUNT, questionIdOf } from "@devotional/practice";
import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { EntryEditor } from "@/components/journal/EntryEditor";
import { JournalGate } from "@/components/journal/JournalGate";
import { ErrorState, Loading } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { useToday } from "@/hooks/useMoment";
import { useOpenedEntry } from "@/lib/db/journal";
import { useStorage } from "@/lib/db/storage";
import type { ScreenProps } from "@/lib/routes";

const frame = (content: ReactNode) => (
  <Screen title="Journal">{content}</Screen>
);

type Params = NonNullable<ScreenProps<"Entry">["route"]["params"]>;

/** A link can carry any number. */
const isQuestionId = (id?: number): id is number =>
  id !== undefined && Number.isInteger(id) && id >= 0 && id < QUESTION_COUNT;

/** There is no editor until the text has been read, so nothing can overwrite it. */
function OpenedEntry({
  id,
  answer,
  passage,
  question,
}: Params & { id: string }) {
  const opened = useOpenedEntry(id);
  const today = useToday();
  if (!opened.data) {
    return frame(
      opened.isError ? (
        <ErrorState onRetry={() => opened.refetch()} what="this entry" />
      ) : (
        <Loading />
      )
    );
  }
  const { entry, draft } = opened.data;
  const asked = answer ? questionIdOf(today) : question;
  const blank = {
    id,
    localDate: today,
    questionDayIndex: isQuestionId(asked) ? asked : null,
    passageReference: passage || null,
    body: "",
  };
  return <EntryEditor initial={draft ?? entry ?? blank} saved={entry} />;
}

/** How often another screen has covered this one and then left. */
function useReturns(): number {
  const isFocused = useIsFocused();
  const [seen, setSeen] = useState({ isFocused, returns: 0 });
  if (seen.isFocused !== isFocused) {
    setSeen({ isFocused, returns: seen.returns + Number(isFocused) });
  }
  return seen.returns;
}

export function EntryScreen({ navigation, route }: ScreenProps<"Entry">) {
  const [newId] = useState(useStorage().newId);
  const id = route.params?.id || newId;
  // A restore or a second editor may have changed the text meanwhile, so it is read again.
  const opening = `${id} ${useReturns()}`;
  // With the id in the address, reloading the page comes back to the draft.
  useEffect(() => navigation.setParams({ id }), [navigation, id]);
  return (
    <JournalGate frame={frame}>
      <OpenedEntry {...route.params} id={id} key={opening} />
    </JournalGate>
  );
}
