import { CourseOutline } from "@/components/study/CourseOutline";
import { NotInStudy } from "@/components/study/NotInStudy";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { useCourses } from "@/lib/db/courses";
import type { ScreenProps } from "@/lib/routes";

export function CourseScreen({ route: { params } }: ScreenProps<"Course">) {
  const courses = useCourses();
  const course = courses.data?.find(({ id }) => id === params.courseId);
  return (
    <Screen title="Course">
      <QueryState query={courses} what="this course">
        {() =>
          course ? (
            <CourseOutline course={course} />
          ) : (
            <NotInStudy what="course" />
          )
        }
      </QueryState>
    </Screen>
  );
}
