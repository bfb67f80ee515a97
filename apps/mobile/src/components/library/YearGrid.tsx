import type { Contents } from "@devotional/library";
import { StackActions, useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { CARD } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { cn } from "@/lib/theme/cn";

const YEAR = cn(CARD, "min-h-12 min-w-16 items-center justify-center px-2.5");

const decadeOf = (year: string) => `${year.slice(0, -1)}0s`;

/** The years of the messages, newest first. */
export function YearGrid({ book }: { book: Contents }) {
  const navigation = useNavigation();
  const years = [...new Set(book.sections.flatMap(({ part }) => part ?? []))];
  return (
    <View className="gap-3">
      <Text variant="caption">
        A selection of {book.sections.length} messages and letters from{" "}
        {years.at(-1)} to {years[0]}. It does not hold every one.
      </Text>
      {[...new Set(years.map(decadeOf))].map((decade) => (
        <View className="gap-2" key={decade}>
          <Text className="px-1 pt-2 normal-case" level={2} variant="label">
            {decade}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {years
              .filter((year) => decadeOf(year) === decade)
              .map((year) => (
                <Touchable
                  className={YEAR}
                  key={year}
                  onPress={() =>
                    navigation.dispatch(
                      StackActions.push("Book", { bookId: book.id, part: year })
                    )
                  }
                >
                  <Text className="tabular-nums" variant="strong">
                    {year}
                  </Text>
                </Touchable>
              ))}
          </View>
        </View>
      ))}
    </View>
  );
}
