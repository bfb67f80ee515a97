import BookDashed from "lucide-react-native/icons/book-dashed";
import { EmptyState } from "@/components/ui/empty-state";

export function NotInEdition({ what }: { what: "book" | "passage" }) {
  return (
    <EmptyState
      icon={BookDashed}
      message={`This ${what} is not in the library on this device. Any marks that you made in it are kept in Library.`}
      title="Not in this edition"
    />
  );
}
