export const QiblihScreen = () => null;
