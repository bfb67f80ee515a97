export const JournalHousekeeping = () => null;
