export const CalendarScreen = () => null;
