export { completeLesson, listCompletedLessons } from "./lessons";
