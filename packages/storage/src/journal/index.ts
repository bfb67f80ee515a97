export { MAX_ENTRY_LENGTH } from "../vocabulary";
export {
  type EntryInput,
  isOtherVersion,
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
