import {
  type LessonKey,
  listCourses,
  readLesson,
  standingIn,
} from "@devotional/library";
import { completeLesson, listCompletedLessons } from "@devotional/storage";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { notify } from "@/lib/notify";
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
      return courses.map((course) => standingIn(course, completed));
    },
  });
}

export const useLesson = (key: LessonKey) =>
  useQuery({
    queryKey: ["lesson", key],
    queryFn: () => readLesson(content, key),
  });

export function useCompleteLesson(key: LessonKey) {
  const storage = useStorage();
  const client = useQueryClient();
  return useWrite({
    action: "save your progress",
    async run() {
      await completeLesson(storage, key);
      await client.invalidateQueries({ queryKey: COURSES_KEY });
      notify("Lesson complete");
    },
  }).write;
}
