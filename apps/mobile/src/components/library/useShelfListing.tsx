import { PRAYER_BOOK_ID, type Shelf } from "@devotional/library";
import { Text } from "@/components/ui/text";
import { useShelves } from "@/lib/db/library";
import { type Listing, loadingOrError } from "./listing";
import { ShelfGroup } from "./ShelfGroup";

/** The starter has no prayer book on its shelves, but has its topics. */
const STARTER_PRAYERS: Shelf = {
  author: "Prayers",
  books: [{ id: PRAYER_BOOK_ID, title: "Prayer book", author: "" }],
};

export function useShelfListing(): Listing {
  const library = useShelves();
  if (!library.data) {
    return loadingOrError(library, "the library");
  }
  const { shelves, edition } = library.data;
  return {
    rows: (edition === "starter" ? [STARTER_PRAYERS, ...shelves] : shelves).map(
      (shelf) => <ShelfGroup key={shelf.author} shelf={shelf} />
    ),
    footer:
      edition === "starter" ? (
        <Text className="px-1" variant="caption">
          This is the starter edition, which follows older printings and leaves
          out a few sections. The other books are in the full library.
        </Text>
      ) : undefined,
  };
}
