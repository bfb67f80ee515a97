import type { CourseWithProgress } from "@devotional/library";
import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import Globe from "lucide-react-native/icons/globe";
import HandHeart from "lucide-react-native/icons/hand-heart";
import Mail from "lucide-react-native/icons/mail";
import Mountain from "lucide-react-native/icons/mountain";
import Scale from "lucide-react-native/icons/scale";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Sprout from "lucide-react-native/icons/sprout";
import { View } from "react-native";
import { CARD } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Tile } from "@/components/ui/tile";
import { Touchable } from "@/components/ui/touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { cn } from "@/lib/theme/cn";
import { CourseProgress } from "./CourseProgress";
import { FullLibraryNote } from "./FullLibraryNote";

const ICONS: Record<string, LucideIcon> = {
  "advent-of-divine-justice": Scale,
  "world-order": Globe,
  "ridvan-messages": Mail,
  "junior-youth": Sprout,
  "hands-of-the-cause": HandHeart,
  pilgrimage: Mountain,
};

export function CourseCard({ course }: { course: CourseWithProgress }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      className={cn(CARD, "gap-3 p-4")}
      onPress={() => navigation.navigate("Course", { courseId: course.id })}
    >
      <View className="flex-row gap-3">
        {hasLargeText ? null : <Tile icon={ICONS[course.id] ?? ScrollText} />}
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{course.title}</Text>
          <Text variant="caption">{course.summary}</Text>
        </View>
      </View>
      <FullLibraryNote course={course} />
      <CourseProgress course={course} />
    </Touchable>
  );
}
