import { isInPrayer, sectionIdOf, selectPiece } from "@devotional/library";
import Copy from "lucide-react-native/icons/copy";
import { View } from "react-native";
import { SHARE_ICON } from "@/components/scripture/PieceActions";
import { copyPiece, sharePiece } from "@/components/scripture/send";
import { Button } from "@/components/ui/button";
import { useSection } from "@/lib/db/library";

interface Props {
  onDone: () => void;
  paragraphId: string;
}

/** Copies or shares a paragraph, or the whole of the prayer that it belongs to. */
export function SendButtons({ paragraphId, onDone }: Props) {
  const section = useSection(sectionIdOf(paragraphId)).data;
  if (!section?.paragraphs.some(({ id }) => id === paragraphId)) {
    return null;
  }
  const isPrayer = isInPrayer(paragraphId);
  const what = isPrayer ? "prayer" : "paragraph";
  // The sheet closes afterwards: iOS would take the share sheet away with it.
  const send = (how: typeof sharePiece) =>
    how(selectPiece(section, isPrayer ? section.id : paragraphId)).then(onDone);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        aria-label={`Copy this ${what}`}
        className="grow"
        icon={Copy}
        label="Copy"
        onPress={() => send(copyPiece)}
        variant="outline"
      />
      <Button
        aria-label={`Share this ${what}`}
        className="grow"
        icon={SHARE_ICON}
        label="Share"
        onPress={() => send(sharePiece)}
        variant="outline"
      />
    </View>
  );
}
