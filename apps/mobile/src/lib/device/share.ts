import { Share } from "react-native";

export const canShare = (): boolean => true;

/** Resolves whether the user sends the text or closes the share sheet. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
