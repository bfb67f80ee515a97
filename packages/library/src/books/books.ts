import type { ContentDatabase } from "../content-database";
import type { Edition } from "../texts";

export async function readEdition(db: ContentDatabase): Promise<Edition> {
  const [row] = await db.all<{ value: Edition }>(
    "select value from meta where key = 'edition'"
  );
  if (!row) {
    throw new Error("The library does not name its edition.");
  }
  return row.value;
}

export const PRAYER_BOOK_ID = "prayers";
export const MESSAGES_ID = "messages";

export interface Book {
  author: string;
  id: string;
  title: string;
}

export interface Shelf {
  author: string;
  books: Book[];
}

/** Every book under its author, in the library's order. */
export async function listShelves(db: ContentDatabase): Promise<Shelf[]> {
  const books = await db.all<Book>(
    "select id, title, author from book order by sort_order"
  );
  return [...new Set(books.map(({ author }) => author))].map((author) => ({
    author,
    books: books.filter((book) => book.author === author),
  }));
}
