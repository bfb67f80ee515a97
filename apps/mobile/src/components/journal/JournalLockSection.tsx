export const JournalLockSection = () => null;
