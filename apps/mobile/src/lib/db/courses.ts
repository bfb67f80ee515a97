import {
  courseProgress,
  type LessonKey,
  listCourses,
  readLesson,
} from "@devotional/library";
import {
  completeLesson,
  listCompletedLessons,
  readLessonPosition,
  saveLessonPosition,
  undoLesson,
} from "@devotional/storage";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { AccessibilityInfo } from "react-native";
import { content } from "./content";
import { useStorage } from "./storage";
import { useWrite } from "./write";

const COURSES_KEY = ["courses"];

/** Every course, with how far the user has come in it. */
export function useCourses() {
  const storage = useStorage();
  return useQuery({
    queryKey: COURSES_KEY,
    queryFn: async () => {
      const [courses, completed] = await Promise.all([
        listCourses(content),
        listCompletedLessons(storage),
      ]);
      return courses.map((course) => courseProgress(course, completed));
    },
  });
}

export const useLesson = (key: LessonKey) =>
  useQuery({
    queryKey: ["lesson", key],
    queryFn: () => readLesson(content, key),
  });

export function useSetLessonComplete(key: LessonKey) {
  const storage = useStorage();
  const client = useQueryClient();
  return useWrite({
    action: "save your progress",
    async run(isComplete: boolean) {
      await (isComplete ? completeLesson : undoLesson)(storage, key);
      await client.invalidateQueries({ queryKey: COURSES_KEY });
      AccessibilityInfo.announceForAccessibility(
        isComplete ? "Lesson complete" : "Lesson reopened"
      );
    },
  }).write;
}

const positionKey = (key: LessonKey) => ["lesson-position", key];

export function useLessonPosition(key: LessonKey) {
  const storage = useStorage();
  return useQuery({
    queryKey: positionKey(key),
    queryFn: () => readLessonPosition(storage, key),
  });
}

export function useSaveLessonPosition(key: LessonKey) {
  const storage = useStorage();
  const client = useQueryClient();
  return useWrite({
    action: "save your place",
    toast: "first",
    run(depth: number) {
      client.setQueryData(positionKey(key), depth);
      return saveLessonPosition(storage, { ...key, depth });
    },
  }).write;
}
