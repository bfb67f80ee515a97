import { useEffect, useState } from "react";
import { loadFonts } from "@/lib/theme/fonts";

/** Whether text can be shown. The system's faces will do if ours cannot be loaded. */
export function useFonts(): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    loadFonts()
      .catch(console.warn)
      .then(() => setIsSettled(true));
  }, []);
  return isSettled;
}
