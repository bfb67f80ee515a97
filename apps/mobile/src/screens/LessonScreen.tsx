import { View } from "react-native";
import { TextSizeControl } from "@/components/scripture/TextSizeControl";
import { LessonEnd } from "@/components/study/LessonEnd";
import { LessonText } from "@/components/study/LessonText";
import { NotInStudy } from "@/components/study/NotInStudy";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { useCourses, useLesson } from "@/lib/db/courses";
import type { ScreenProps } from "@/lib/routes";

export function LessonScreen({ route: { params } }: ScreenProps<"Lesson">) {
  const { courseId, lessonId } = params;
  const courses = useCourses();
  const text = useLesson({ courseId, lessonId });
  const course = courses.data?.find(({ id }) => id === courseId);
  const lesson = course?.lessons.find(({ id }) => id === lessonId);
  const hasScripture = text.data?.passages.some(({ piece }) => piece);
  useScreenAwake();

  return (
    <Screen
      actions={hasScripture ? <TextSizeControl /> : null}
      className="gap-6 px-6 pt-4"
      // A link may change the lesson in place; the new one starts at its top.
      key={lessonId}
      title={
        course && lesson
          ? `Lesson ${lesson.number} of ${course.lessons.length}`
          : "Lesson"
      }
    >
      <QueryState query={courses} what="this lesson">
        {() => (
          <QueryState query={text} what="this lesson">
            {(written) =>
              course && lesson && written ? (
                <>
                  <View className="gap-1">
                    <Text variant="caption">{course.title}</Text>
                    <Text level={2} variant="title">
                      {lesson.title}
                    </Text>
                  </View>
                  <LessonText lesson={written} />
                  <LessonEnd course={course} lesson={lesson} />
                </>
              ) : (
                <NotInStudy what="lesson" />
              )
            }
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
