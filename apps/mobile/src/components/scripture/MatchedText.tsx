import type { Run } from "@devotional/library/search";
import { Text } from "react-native";

/** Goes inside a Text. A match is underlined too, so that colour is not its only sign. */
export function MatchedText({ runs }: { runs: Run[] }) {
  return runs.map(({ start, text, isMatch }) =>
    isMatch ? (
      <Text
        className="bg-dawn-wash text-dawn underline"
        key={start}
        testID="match"
      >
        {text}
      </Text>
    ) : (
      text
    )
  );
}
