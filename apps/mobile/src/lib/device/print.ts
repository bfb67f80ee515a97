import { printAsync } from "expo-print";

/** iOS ignores the page's own margins, and takes these, in points. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** iOS rejects when the user closes the dialog without printing. */
const wasCancelled = (error: unknown) =>
  error instanceof Error &&
  "code" in error &&
  error.code === "ERR_PRINT_INCOMPLETE";

/** Hands a page to the system's print dialog. Cancelling is not an error. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    if (!wasCancelled(error)) {
      throw error;
    }
  }
}
