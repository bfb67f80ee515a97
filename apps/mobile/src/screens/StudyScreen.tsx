export const StudyScreen = () => null;
