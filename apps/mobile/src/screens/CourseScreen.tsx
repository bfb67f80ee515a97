export const CourseScreen = () => null;
