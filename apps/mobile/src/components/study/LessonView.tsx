import type {
  CourseWithProgress,
  Lesson,
  LessonWithProgress,
} from "@devotional/library";
import { View } from "react-native";
import { TextSizeControl } from "@/components/scripture/TextSizeControl";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { LessonEnd } from "./LessonEnd";
import { LessonText } from "./LessonText";
import { useLessonScroll } from "./useLessonScroll";

/** A complete lesson that was left this far down opens at its top again. */
const END = 0.9;

interface Props {
  course: CourseWithProgress;
  depth: number;
  lesson: LessonWithProgress;
  text: Lesson;
}

export function LessonView({ course, lesson, text, depth }: Props) {
  const scroll = useLessonScroll(
    { courseId: course.id, lessonId: lesson.id },
    lesson.isComplete && depth > END ? 0 : depth
  );
  const hasLargeText = useHasLargeText();
  return (
    <Screen
      {...scroll}
      actions={<TextSizeControl />}
      className="gap-6 px-6 pt-4"
      title={`Lesson ${lesson.number} of ${course.lessons.length}`}
    >
      <View className="gap-1">
        <Text variant="caption">{course.title}</Text>
        {/* At the title's size, large text would split a long word. */}
        <Text level={2} variant={hasLargeText ? "heading" : "title"}>
          {lesson.title}
        </Text>
      </View>
      <LessonText lesson={text} />
      <LessonEnd course={course} lesson={lesson} />
    </Screen>
  );
}
