import {
  foldJoined,
  isInPrayer,
  keepPresentParagraphs,
  markTargetOf,
  type Piece,
  PRAYER_ID_PREFIXES,
  readCitedText,
  readPrayers,
  sectionIdOf,
  substringsOf,
} from "@devotional/library";
import {
  discardNoteDraft,
  listAllMarks,
  listBookmarkedIds,
  listMarks,
  listNoteDrafts,
  type Mark,
  type MarkContent,
  type MarkKind,
  type MarkTarget,
  type NoteDraft,
  type ParagraphMarks,
  readNotes,
  readSectionMarks,
  removeMark,
  removeOtherVersion,
  type Storage,
  saveMark,
  saveNoteDraft,
} from "@devotional/storage";
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { notify } from "@/lib/notify";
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

function useChangeMarks(sectionId: string) {
  const client = useQueryClient();
  return useWrite({
    action: "save that change",
    async run(change: () => Promise<unknown>) {
      await change();
      await client.invalidateQueries({ queryKey: sectionKey(sectionId) });
      client.invalidateQueries({ queryKey: LISTS_KEY });
    },
  }).write;
}

/** Changes one paragraph's marks. Each function resolves to whether it worked. */
export function useMarkActions(target: MarkTarget) {
  const { paragraphId } = target;
  const storage = useStorage();
  const change = useChangeMarks(sectionIdOf(paragraphId));
  return {
    save: (mark: MarkContent) => change(() => saveMark(storage, target, mark)),
    remove: (kind: MarkKind) =>
      change(() => removeMark(storage, { paragraphId, kind })),
    discardDraft: () => change(() => discardNoteDraft(storage, paragraphId)),
    removeOtherVersion: (text: string) =>
      change(() => removeOtherVersion(storage, { paragraphId, text })),
  };
}

/** For every keystroke. The lists catch up when the editor closes. */
export function useSaveNoteDraft(paragraphId: string) {
  const storage = useStorage();
  const client = useQueryClient();
  useEffect(
    () => () => {
      client.invalidateQueries({ queryKey: LISTS_KEY });
    },
    [client]
  );
  return useWrite({
    action: "save your draft",
    toast: "first",
    run(body: string | null) {
      client.setQueryData<Record<string, ParagraphMarks>>(
        sectionKey(sectionIdOf(paragraphId)),
        (marks) =>
          marks && {
            ...marks,
            [paragraphId]: { ...marks[paragraphId], draft: body ?? undefined },
          }
      );
      return saveNoteDraft(storage, { paragraphId, body });
    },
  }).write;
}

/** Keeping a piece bookmarks its first paragraph. A bookmark anywhere in a prayer keeps it whole. */
export function useKeep(piece: Piece) {
  const storage = useStorage();
  const target = markTargetOf(piece);
  const sectionId = sectionIdOf(target.paragraphId);
  const isPrayer = isInPrayer(sectionId);
  const marks = useSectionMarks(sectionId).data ?? {};
  const change = useChangeMarks(sectionId);
  const bookmarked = Object.keys(marks).filter(
    (id) => marks[id]?.isBookmarked && (isPrayer || id === target.paragraphId)
  );
  const isKept = bookmarked.length > 0;

  async function keep() {
    await saveMark(storage, target, { kind: "bookmark" });
    notify(isPrayer ? "Kept in your prayer book" : "Kept in your bookmarks");
  }
  const stopKeeping = () =>
    Promise.all(
      bookmarked.map((paragraphId) =>
        removeMark(storage, { paragraphId, kind: "bookmark" })
      )
    );
  return { isKept, toggle: () => change(isKept ? stopKeeping : keep) };
}

export interface ListedMark
  extends MarkTarget,
    Pick<Mark, "id" | "kind" | "colour" | "noteText" | "otherVersions"> {
  /** Whether `noteText` is not yet saved. */
  isDraft?: boolean;
  /** Whether this edition holds its paragraph. */
  isPresent: boolean;
}

async function draftRow(
  { paragraphId, body, otherVersions }: NoteDraft,
  saved: Mark[]
) {
  const note = saved.find((mark) => mark.paragraphId === paragraphId);
  const piece = note
    ? null
    : (await readCitedText(content, paragraphId))?.piece;
  return {
    paragraphId,
    citation: paragraphId,
    openingWords: "",
    ...(piece ? markTargetOf(piece) : note),
    id: `draft:${paragraphId}`,
    kind: "note" as const,
    colour: null,
    noteText: body,
    otherVersions: [...(note?.otherVersions ?? []), ...otherVersions],
    isDraft: true,
  };
}

/** Drafts come first. */
async function listed(
  storage: Storage,
  drafts: NoteDraft[],
  marks: Mark[]
): Promise<ListedMark[]> {
  const idsOf = (rows: { paragraphId: string }[]) =>
    rows.map(({ paragraphId }) => paragraphId);
  const saved =
    drafts.length > 0 ? await readNotes(storage, idsOf(drafts)) : [];
  const all = [
    ...(await Promise.all(drafts.map((draft) => draftRow(draft, saved)))),
    ...marks,
  ];
  const present = await keepPresentParagraphs(content, idsOf(all));
  return all.map((row) => ({
    ...row,
    isPresent: present.has(row.paragraphId),
  }));
}

/** A note with an unsaved change is listed once, as its draft. */
function withoutRedrafted(rows: ListedMark[]): ListedMark[] {
  const drafted = new Set(
    rows.filter((row) => row.isDraft).map((row) => row.paragraphId)
  );
  return rows.filter((row) => row.isDraft || !drafted.has(row.paragraphId));
}

/** The marks of a kind, a page at a time; nothing is read while `kind` is null. */
export function useMarkList(kind: MarkKind | null) {
  const storage = useStorage();
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, kind],
    queryFn: kind
      ? async ({ pageParam: offset }) =>
          listed(
            storage,
            kind === "note" && offset === 0
              ? await listNoteDrafts(storage)
              : [],
            await listMarks(storage, { kind, limit: PAGE, offset })
          )
      : skipToken,
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length >= PAGE ? pages.length * PAGE : null,
    select: ({ pages }) => withoutRedrafted(pages.flat()),
  });
}

/** The latest first. */
export function useKeptPrayers() {
  const storage = useStorage();
  return useQuery({
    queryKey: [...LISTS_KEY, "kept-prayers"],
    queryFn: async () =>
      readPrayers(
        content,
        await listBookmarkedIds(storage, PRAYER_ID_PREFIXES)
      ),
  });
}

/** The drafts, and the latest 30 notes, that hold every typed word. */
export function useNoteSearch(typed: string) {
  const storage = useStorage();
  const words = substringsOf(typed);
  const matches = (folded: string) =>
    words.every((word) => folded.includes(word));
  return useQuery({
    queryKey: [...LISTS_KEY, "search", words],
    async queryFn({ client }) {
      if (words.length === 0) {
        return [];
      }
      const { notes, drafts } = await client.fetchQuery({
        queryKey: [...LISTS_KEY, "folded"],
        queryFn: async () => ({
          drafts: await listNoteDrafts(storage),
          notes: (await listAllMarks(storage, "note")).map(
            ({ paragraphId, noteText }) => ({
              paragraphId,
              folded: foldJoined(noteText ?? ""),
            })
          ),
        }),
      });
      const ids = notes
        .filter(({ folded }) => matches(folded))
        .slice(0, PAGE)
        .map(({ paragraphId }) => paragraphId);
      const found = drafts.filter(({ body }) => matches(foldJoined(body)));
      return ids.length + found.length === 0
        ? []
        : withoutRedrafted(
            await listed(storage, found, await readNotes(storage, ids))
          );
    },
    placeholderData: keepPreviousData,
  });
}
