import type { Piece } from "@devotional/library";
import { View } from "react-native";
import { Citation } from "./Citation";
import { linesOf } from "./lines";
import { ScriptureText } from "./ScriptureText";

interface Props {
  isQuote?: boolean;
  piece: Piece;
}

export function PieceView({ piece, isQuote }: Props) {
  return (
    <View className="gap-4">
      {piece.paragraphs.map((paragraph) => (
        <View className="gap-2.5" key={paragraph.id}>
          {linesOf(paragraph).map(({ start, text }) => (
            <ScriptureText
              key={start}
              kind={
                isQuote && paragraph.kind === "text" ? "quote" : paragraph.kind
              }
            >
              {text}
            </ScriptureText>
          ))}
        </View>
      ))}
      <Citation piece={piece} />
    </View>
  );
}
