/** Most desktop browsers have no share sheet. */
export const canShare = (): boolean => "share" in navigator;

export const shareText = (text: string): Promise<void> =>
  navigator.share({ text }).catch((error: Error) => {
    // Closing the share sheet is no failure.
    if (error.name !== "AbortError") {
      throw error;
    }
  });
