export { completeLesson, listCompletedLessons, undoLesson } from "./lessons";
