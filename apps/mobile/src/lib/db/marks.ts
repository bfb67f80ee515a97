import { keepPresentParagraphs, sectionIdOf } from "@devotional/library";
import {
  listMarks,
  type Mark,
  type MarkContent,
  type MarkKind,
  type MarkTarget,
  type ParagraphMarks,
  readSectionMarks,
  removeMark,
  saveMark,
  saveNoteDraft,
} from "@devotional/storage";
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { content } from "./content";
import { useStorage } from "./storage";
import { useWrite } from "./write";

const PAGE = 30;
const LISTS_KEY = ["marks", "list"];
const sectionKey = (sectionId: string) => ["marks", "section", sectionId];

export function useSectionMarks(sectionId: string) {
  const storage = useStorage();
  return useQuery({
    queryKey: sectionKey(sectionId),
    queryFn: () => readSectionMarks(storage, sectionId),
  });
}

export interface ListedMark extends Mark {
  /** Whether this edition holds its paragraph. */
  isPresent: boolean;
}

/** The marks of a kind, a page at a time; nothing is read while `kind` is null. */
export function useMarkList(kind: MarkKind | null) {
  const storage = useStorage();
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, kind],
    queryFn: kind
      ? async ({ pageParam: offset }): Promise<ListedMark[]> => {
          const marks = await listMarks(storage, { kind, limit: PAGE, offset });
          const present = await keepPresentParagraphs(
            content,
            marks.map(({ paragraphId }) => paragraphId)
          );
          return marks.map((mark) => ({
            ...mark,
            isPresent: present.has(mark.paragraphId),
          }));
        }
      : skipToken,
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length === PAGE ? pages.length * PAGE : null,
    select: ({ pages }) => pages.flat(),
  });
}

const WITHOUT: Record<MarkKind, ParagraphMarks> = {
  highlight: { colour: undefined },
  note: { note: undefined, draft: undefined },
  bookmark: { isBookmarked: undefined },
};

function shownAs(mark: MarkContent): ParagraphMarks {
  if (mark.kind === "note") {
    return { note: mark.noteText, draft: undefined };
  }
  return mark.kind === "highlight"
    ? { colour: mark.colour }
    : { isBookmarked: true };
}

/** Changes one paragraph's marks. `save` and `remove` resolve to whether they were stored. */
export function useMarking(target: MarkTarget) {
  const { paragraphId } = target;
  const storage = useStorage();
  const client = useQueryClient();

  // Patched rather than reread, so a draft that could not be stored stays on screen.
  const show = (change: ParagraphMarks) =>
    client.setQueryData<Record<string, ParagraphMarks>>(
      sectionKey(sectionIdOf(paragraphId)),
      (marks) =>
        marks && {
          ...marks,
          [paragraphId]: { ...marks[paragraphId], ...change },
        }
    );
  const showStored = (change: ParagraphMarks) => {
    show(change);
    client.invalidateQueries({ queryKey: LISTS_KEY });
  };

  const saving = useWrite({
    action: "save that change",
    async run(mark: MarkContent) {
      await saveMark(storage, target, mark);
      showStored(shownAs(mark));
    },
  });
  const removing = useWrite({
    action: "save that change",
    async run(kind: MarkKind) {
      await removeMark(storage, { paragraphId, kind });
      showStored(WITHOUT[kind]);
    },
  });
  const drafting = useWrite({
    action: "save your draft",
    toast: "first",
    run(body: string | null) {
      show({ draft: body ?? undefined });
      return saveNoteDraft(storage, { paragraphId, body });
    },
  });
  return {
    save: saving.write,
    remove: removing.write,
    keepDraft: drafting.write,
  };
}

export type Marking = ReturnType<typeof useMarking>;
