import { View } from "react-native";
import { ContentsList } from "@/components/library/ContentsList";
import { NotInEdition } from "@/components/library/NotInEdition";
import { Page } from "@/components/ui/page";
import { QueryState } from "@/components/ui/query-state";
import { TopBar } from "@/components/ui/top-bar";
import { useContents } from "@/lib/db/library";
import type { ScreenProps } from "@/lib/routes";
import { cn } from "@/lib/theme/cn";

export function BookScreen({ route }: ScreenProps<"Book">) {
  const contents = useContents(route.params.bookId);
  return (
    <Page>
      <TopBar title="Contents" />
      <View
        className={cn(
          "w-full max-w-page flex-1 self-center",
          !contents.data && "px-4"
        )}
      >
        <QueryState query={contents} what="this book">
          {(book) =>
            book ? <ContentsList book={book} /> : <NotInEdition what="book" />
          }
        </QueryState>
      </View>
    </Page>
  );
}
