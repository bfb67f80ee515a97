export const ReminderKeeper = () => null;
