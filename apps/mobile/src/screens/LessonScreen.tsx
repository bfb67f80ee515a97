import { LessonView } from "@/components/study/LessonView";
import { NotInStudy } from "@/components/study/NotInStudy";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { useCourses, useLesson, useLessonPosition } from "@/lib/db/courses";
import type { ScreenProps } from "@/lib/routes";

export function LessonScreen({ route: { params } }: ScreenProps<"Lesson">) {
  const { courseId, lessonId } = params;
  const courses = useCourses();
  const text = useLesson({ courseId, lessonId });
  const position = useLessonPosition({ courseId, lessonId });
  const course = courses.data?.find(({ id }) => id === courseId);
  const lesson = course?.lessons.find(({ id }) => id === lessonId);
  useScreenAwake();

  if (course && lesson && text.data && position.isSuccess) {
    return (
      <LessonView
        course={course}
        depth={position.data}
        // A link may change the lesson in place.
        key={lessonId}
        lesson={lesson}
        text={text.data}
      />
    );
  }
  return (
    <Screen className="px-6" title="Lesson">
      <QueryState<unknown>
        query={[courses, text].find(({ isSuccess }) => !isSuccess) ?? position}
        what="this lesson"
      >
        {() => <NotInStudy what="lesson" />}
      </QueryState>
    </Screen>
  );
}
