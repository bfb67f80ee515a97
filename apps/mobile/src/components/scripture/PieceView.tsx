import type { Piece } from "@devotional/library";
import { View } from "react-native";
import { Citation } from "./Citation";
import { ScriptureText } from "./ScriptureText";

interface Props {
  isQuote?: boolean;
  piece: Piece;
}

export function PieceView({ piece, isQuote }: Props) {
  return (
    <View className="gap-4">
      {piece.paragraphs.map(({ id, kind, text }) => (
        <ScriptureText
          key={id}
          kind={isQuote && kind === "text" ? "quote" : kind}
        >
          {text}
        </ScriptureText>
      ))}
      <Citation piece={piece} />
    </View>
  );
}
