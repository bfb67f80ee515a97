import { sectionIdOf, shortTitleOf } from "@devotional/library";
import { View } from "react-native";
import { NotInEdition } from "@/components/library/NotInEdition";
import { SectionView } from "@/components/reader/SectionView";
import { TextSizeControl } from "@/components/scripture/TextSizeControl";
import { Page } from "@/components/ui/page";
import { ErrorState, Loading } from "@/components/ui/query-state";
import { TopBar } from "@/components/ui/top-bar";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { useSection } from "@/lib/db/library";
import { useSectionMarks } from "@/lib/db/marks";
import { useExactReadingPosition } from "@/lib/db/reading-position";
import type { ScreenProps } from "@/lib/routes";

export function ReaderScreen({ route, navigation }: ScreenProps<"Reader">) {
  // A link may carry no parameters at all.
  const { paragraphId = "" } = route.params ?? {};
  const section = useSection(sectionIdOf(paragraphId));
  const marks = useSectionMarks(sectionIdOf(paragraphId));
  const position = useExactReadingPosition(paragraphId);
  useScreenAwake();

  const body = () => {
    if (section.isError || marks.isError || position.isError) {
      return (
        <ErrorState
          onRetry={() =>
            Promise.all([
              section.refetch(),
              marks.refetch(),
              position.refetch(),
            ])
          }
          what="this passage"
        />
      );
    }
    // Notes change the rows' heights, so the list opens only once it has them.
    if (section.isPending || marks.isPending || position.isPending) {
      return (
        <View className="px-6">
          <Loading />
        </View>
      );
    }
    return section.data ? (
      <SectionView
        key={paragraphId}
        marks={marks.data}
        onPlace={(id) => navigation.setParams({ place: id })}
        onTurn={(id) =>
          navigation.setParams({
            paragraphId: id,
            search: undefined,
            ...(route.params.isReading !== false && {
              place: id,
              isReading: true,
            }),
          })
        }
        params={route.params}
        position={position.data}
        section={section.data}
      />
    ) : (
      <NotInEdition what="passage" />
    );
  };

  return (
    <Page>
      <TopBar
        actions={<TextSizeControl />}
        title={section.data ? shortTitleOf(section.data) : "Reader"}
      />
      <View className="w-full max-w-page flex-1 self-center">{body()}</View>
    </Page>
  );
}
