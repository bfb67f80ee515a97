import { useWidgetSync } from "@/hooks/useWidgetSync";

export function WidgetSync() {
  useWidgetSync();
  return null;
}
