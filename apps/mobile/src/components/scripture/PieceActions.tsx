import type { Piece } from "@devotional/library";
import type { LucideIcon } from "lucide-react-native";
import Bookmark from "lucide-react-native/icons/bookmark";
import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import Share2 from "lucide-react-native/icons/share-2";
import { Platform, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useKeep } from "@/lib/db/marks";
import { copyPiece, sharePiece } from "./send";

export const SHARE_ICON = Platform.OS === "android" ? Share2 : Share;

/** Keep, Copy and Share, smaller and softer than a bar's buttons. */
export function PieceActions({ piece }: { piece: Piece }) {
  const { isKept, toggle } = useKeep(piece);
  const action = (label: string, icon: LucideIcon, run: () => void) => (
    <Touchable
      accessibilityHint={piece.citation}
      aria-label={label}
      className="items-center justify-center rounded-full"
      onPress={() => run()}
    >
      <Icon
        icon={icon}
        size={18}
        tone={icon === BookmarkCheck ? "action" : "ink-soft"}
      />
    </Touchable>
  );
  return (
    <View className="-mr-3.5 ml-auto flex-row">
      {isKept
        ? action("Stop keeping", BookmarkCheck, toggle)
        : action("Keep", Bookmark, toggle)}
      {action("Copy", Copy, () => copyPiece(piece))}
      {action("Share", SHARE_ICON, () => sharePiece(piece))}
    </View>
  );
}
