export type { Backup } from "./format";
export {
  type BackupFile,
  BackupRefusedError,
  MAX_BACKUP_BYTES,
  readBackup,
} from "./parse";
export { createBackup } from "./records";
export { previewRestore, type RestorePreview, restoreBackup } from "./restore";
