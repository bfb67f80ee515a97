import { PRAYER_BOOK_ID } from "@devotional/library";
import { View } from "react-native";
import { ContentsList } from "@/components/library/ContentsList";
import { NotInEdition } from "@/components/library/NotInEdition";
import { PrayerTopics } from "@/components/prayer-book/PrayerTopics";
import { Page } from "@/components/ui/page";
import { QueryState } from "@/components/ui/query-state";
import { TopBar } from "@/components/ui/top-bar";
import { useContents } from "@/lib/db/library";
import type { ScreenProps } from "@/lib/routes";
import { cn } from "@/lib/theme/cn";

function BookContents({ bookId, part }: { bookId: string; part?: string }) {
  const contents = useContents(bookId);
  return (
    <Page>
      <TopBar title={part ?? "Contents"} />
      <View
        className={cn(
          "w-full max-w-page flex-1 self-center",
          !contents.data && "px-4"
        )}
      >
        <QueryState query={contents} what="this book">
          {(book) =>
            book ? (
              <ContentsList book={book} part={part} />
            ) : (
              <NotInEdition what="book" />
            )
          }
        </QueryState>
      </View>
    </Page>
  );
}

export const BookScreen = ({ route: { params } }: ScreenProps<"Book">) =>
  params.bookId === PRAYER_BOOK_ID ? (
    <PrayerTopics />
  ) : (
    <BookContents {...params} />
  );
