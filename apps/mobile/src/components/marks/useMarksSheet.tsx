import { sectionIdOf } from "@devotional/library";
import type { MarkTarget } from "@devotional/storage";
import { useCallback, useState } from "react";
import { Keyboard, View } from "react-native";
import { Extract } from "@/components/scripture/Extract";
import { QueryState } from "@/components/ui/query-state";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useSectionMarks } from "@/lib/db/marks";
import { MarkChoices } from "./MarkChoices";
import { NoteEditor } from "./NoteEditor";
import { isLongNote } from "./NoteText";
import { WholeNote } from "./WholeNote";

export type OpenMarks = (target: MarkTarget, view?: "choices" | "note") => void;

interface Opening {
  /** Each opening is a fresh sheet, even while the last is still fading. */
  count: number;
  target: MarkTarget;
  view: "choices" | "note";
}

function MarksSheet({ target, view: firstView }: Omit<Opening, "count">) {
  const [isOpen, setIsOpen] = useState(true);
  const [view, setView] = useState<Opening["view"] | "whole" | "editor">(
    firstView
  );
  const sectionMarks = useSectionMarks(sectionIdOf(target.paragraphId));
  const marks = sectionMarks.data?.[target.paragraphId] ?? {};
  // Decided once, so that a note which grows long stays in its editor.
  if (view === "note" && sectionMarks.isSuccess) {
    const hasMore =
      marks.otherVersions || isLongNote(marks.draft ?? marks.note ?? "");
    setView(hasMore ? "whole" : "editor");
  }
  const edit = () => setView("editor");
  const close = () => {
    Keyboard.dismiss();
    setIsOpen(false);
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      title={view === "choices" ? "Mark this passage" : "Note"}
    >
      <QueryState query={sectionMarks} what="your marks">
        {() => (
          <View className="gap-3">
            <View className="gap-0.5">
              <Extract>{target.openingWords}</Extract>
              <Text variant="caption">{target.citation}</Text>
            </View>
            {view === "choices" && (
              <MarkChoices
                marks={marks}
                onDone={close}
                onNote={edit}
                target={target}
              />
            )}
            {view === "whole" && (
              <WholeNote marks={marks} onEdit={edit} target={target} />
            )}
            {view === "editor" && (
              <NoteEditor marks={marks} onDone={close} target={target} />
            )}
          </View>
        )}
      </QueryState>
    </Sheet>
  );
}

/** Render `sheet` once on the screen, and call `open` for any paragraph. */
export function useMarksSheet() {
  const [opening, setOpening] = useState<Opening | null>(null);
  const open = useCallback<OpenMarks>(
    (target, view = "choices") =>
      setOpening((last) => ({ target, view, count: (last?.count ?? 0) + 1 })),
    []
  );
  const sheet = opening && (
    <MarksSheet
      key={opening.count}
      target={opening.target}
      view={opening.view}
    />
  );
  return { open, sheet };
}
