import type { Footnote } from "@devotional/library";
import { View } from "react-native";
import { Divider } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFootnotes } from "@/lib/db/footnotes";
import { ScriptureText } from "./ScriptureText";

/** The words that a note explains stand before it, so the text itself needs no mark. */
export function FootnoteText({
  lemma,
  text,
}: Pick<Footnote, "lemma" | "text">) {
  return <ScriptureText kind="note">{`“…${lemma}”: ${text}`}</ScriptureText>;
}

/** A section's footnotes, if it has any. */
export function Footnotes({ sectionId }: { sectionId: string }) {
  const { data: footnotes = [] } = useFootnotes(sectionId);
  if (footnotes.length === 0) {
    return null;
  }
  return (
    <View className="gap-2 py-4">
      <Divider className="mb-2" />
      <Text level={2} variant="label">
        Footnotes
      </Text>
      {footnotes.map((footnote) => (
        <FootnoteText key={footnote.number} {...footnote} />
      ))}
    </View>
  );
}
