export const ObligatoryPrayersScreen = () => null;
