export const ReaderScreen = () => null;
