import { sectionIdOf } from "@devotional/library";
import type { MarkTarget } from "@devotional/storage";
import { useCallback, useState } from "react";
import { Keyboard } from "react-native";
import { QueryState } from "@/components/ui/query-state";
import { Sheet } from "@/components/ui/sheet";
import { useMarking, useSectionMarks } from "@/lib/db/marks";
import { MarkChoices } from "./MarkChoices";
import { NoteEditor } from "./NoteEditor";

export type OpenMarks = (target: MarkTarget, view?: "choices" | "note") => void;

interface Opening {
  /** Each opening is a fresh sheet, even while the last is still fading. */
  count: number;
  target: MarkTarget;
  view: "choices" | "note";
}

function MarksSheet({ target, view: firstView }: Omit<Opening, "count">) {
  const [isOpen, setIsOpen] = useState(true);
  const [view, setView] = useState(firstView);
  const sectionMarks = useSectionMarks(sectionIdOf(target.paragraphId));
  const marking = useMarking(target);
  const close = () => {
    Keyboard.dismiss();
    setIsOpen(false);
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      title={view === "note" ? "Note" : "Mark this passage"}
    >
      <QueryState query={sectionMarks} what="your marks">
        {({ [target.paragraphId]: marks = {} }) =>
          view === "note" ? (
            <NoteEditor marking={marking} marks={marks} onDone={close} />
          ) : (
            <MarkChoices
              marking={marking}
              marks={marks}
              onDone={close}
              onNote={() => setView("note")}
              target={target}
            />
          )
        }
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
