export { MAX_ENTRY_LENGTH } from "../vocabulary";
export {
  type EntryInput,
  isSameInput,
  lengthOf,
  problemWith,
} from "./entry";
export { exportJournal } from "./export";
export {
  type EntryFilter,
  type EntryStatus,
  type EntrySummary,
  listEntries,
  listEntryMonths,
} from "./list";
export {
  createJournalWriter,
  type JournalWriter,
  type OpenedEntry,
} from "./writer";
