import { StackActions, useNavigation } from "@react-navigation/native";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

/** Where a link to a course or lesson that does not exist ends. */
export function NotInStudy({ what }: { what: "course" | "lesson" }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={GraduationCap}
      message="The link may be old or mistyped."
      title={`No such ${what}`}
    >
      <Button
        label="See all courses"
        onPress={() =>
          navigation.dispatch(StackActions.popTo("Tabs", { screen: "Study" }))
        }
        variant="outline"
      />
    </EmptyState>
  );
}
