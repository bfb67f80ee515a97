export { MAX_ENTRY_LENGTH } from "../vocabulary";
export { lengthOf, problemWith, type Writing } from "./entry";
export { exportJournal } from "./export";
export {
  type EntrySummary,
  excerptOf,
  listEntries,
  prepareSearch,
} from "./list";
export {
  createJournalWriter,
  isSameWriting,
  type JournalWriter,
  type OpenedEntry,
} from "./writer";
