import { questionIdOf } from "@devotional/practice";
import type { EntrySummary } from "@devotional/storage/journal";
import { useNavigation } from "@react-navigation/native";
import PenLine from "lucide-react-native/icons/pen-line";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { QueryState } from "@/components/ui/query-state";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/useMoment";
import { useDailyQuestion } from "@/lib/db/journal";

export function QuestionCard({ written }: { written: EntrySummary[] }) {
  const navigation = useNavigation();
  const today = useToday();
  const questionId = questionIdOf(today);
  const question = useDailyQuestion(questionId);
  const begun = written.find(
    ({ localDate, questionDayIndex, status }) =>
      localDate === today &&
      questionDayIndex === questionId &&
      !status.startsWith("other")
  );
  return (
    <Card>
      <Text level={2} variant="label">
        Today’s question
      </Text>
      <QueryState query={question} what="today’s question">
        {(text) => (
          <Text className="font-medium leading-snug" variant="heading">
            {text}
          </Text>
        )}
      </QueryState>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          className="grow"
          icon={PenLine}
          label={begun ? "Continue" : "Answer"}
          onPress={() =>
            navigation.navigate("Entry", { id: begun?.id, answer: true })
          }
        />
        <Button
          className="grow"
          icon={Plus}
          label="New entry"
          onPress={() => navigation.navigate("Entry")}
          variant="outline"
        />
      </View>
    </Card>
  );
}
