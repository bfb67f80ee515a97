export { createBackup } from "./create";
export type { Backup } from "./format";
export {
  type BackupFile,
  BackupRefusedError,
  MAX_BACKUP_BYTES,
  readBackup,
} from "./parse";
export { isBackupDue, recordBackup } from "./pending";
export {
  type ChangeCounts,
  type CountedKind,
  previewRestore,
  type RestorePreview,
  restoreBackup,
} from "./restore";
