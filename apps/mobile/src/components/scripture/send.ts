import { type Piece, shareTextOf } from "@devotional/library";
import { setStringAsync } from "expo-clipboard";
import { canShare, shareText } from "@/lib/device/share";
import { notify, notifyFailure } from "@/lib/notify";

export async function copyPiece(
  piece: Piece,
  confirmation = "Copied"
): Promise<void> {
  if (await setStringAsync(shareTextOf(piece)).catch(() => false)) {
    notify(confirmation);
  } else {
    notifyFailure("Could not copy this text. Try again.");
  }
}

export const sharePiece = (piece: Piece): Promise<void> =>
  canShare()
    ? shareText(shareTextOf(piece)).catch(() =>
        notifyFailure("Could not share this text. Copy it instead.")
      )
    : copyPiece(piece, "Copied, to paste into a message");
