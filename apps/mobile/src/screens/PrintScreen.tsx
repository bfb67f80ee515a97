export const PrintScreen = () => null;
