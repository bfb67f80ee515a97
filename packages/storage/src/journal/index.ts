export { MAX_ENTRY_LENGTH } from "../vocabulary";
export { isSameWriting, lengthOf, problemWith, type Writing } from "./entry";
export { exportJournal } from "./export";
export {
  type EntrySummary,
  listEntries,
  prepareSearch,
  searchDrafts,
} from "./list";
export {
  createJournalWriter,
  type JournalWriter,
  type OpenedEntry,
} from "./writer";
