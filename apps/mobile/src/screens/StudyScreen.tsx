import { CourseCard } from "@/components/study/CourseCard";
import { QueryState } from "@/components/ui/query-state";
import { TabScreen } from "@/components/ui/screen";
import { useCourses } from "@/lib/db/courses";

export function StudyScreen() {
  const courses = useCourses();
  return (
    <TabScreen subtitle="About ten minutes a lesson" title="Study">
      <QueryState query={courses} what="the courses">
        {(all) =>
          all.map((course) => <CourseCard course={course} key={course.id} />)
        }
      </QueryState>
    </TabScreen>
  );
}
