import { atom, useAtom } from "jotai";
import { View } from "react-native";
import { Citation } from "@/components/scripture/Citation";
import { ScriptureText } from "@/components/scripture/ScriptureText";
import { TextSizeControl } from "@/components/scripture/TextSizeControl";
import { Divider } from "@/components/ui/card";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import {
  type PrayerLength,
  useObligatoryPrayer,
} from "@/lib/db/obligatory-prayers";

const LENGTHS = [
  { value: "short", label: "Short" },
  { value: "medium", label: "Medium" },
  { value: "long", label: "Long" },
] as const;

/** Outlives the screen, so that a look back at the compass keeps the choice. */
const lengthAtom = atom<PrayerLength>("short");

export function ObligatoryPrayersScreen() {
  const [length, setLength] = useAtom(lengthAtom);
  const query = useObligatoryPrayer(length);
  useScreenAwake();

  return (
    <Screen
      actions={<TextSizeControl />}
      className="gap-6 px-6"
      title="Obligatory Prayers"
    >
      <Segmented
        label="Prayer"
        onChange={setLength}
        options={LENGTHS}
        value={length}
      />
      <QueryState query={query} what="the prayer">
        {({ prayer, notes }) => (
          <View className="gap-4">
            {prayer.paragraphs.map(({ id, kind, text }) => (
              <View
                className={
                  kind === "rubric" ? "border-edge border-l-2 pl-4" : undefined
                }
                key={id}
              >
                <ScriptureText kind={kind}>{text}</ScriptureText>
              </View>
            ))}
            <Citation piece={prayer} />
            {notes.length > 0 && (
              <View className="gap-2">
                <Divider className="mb-2" />
                <Text level={2} variant="label">
                  From the book’s notes
                </Text>
                {notes.map(({ id, text }) => (
                  <ScriptureText key={id} kind="note">
                    {text}
                  </ScriptureText>
                ))}
              </View>
            )}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
